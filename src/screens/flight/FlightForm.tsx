import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import type { Airport } from '../../../core/api/airports';
import { MAX_DAYS_AHEAD } from '../../../core/pickup';
import { DAY_MS, formatRelativeDay, formatZoneLabel } from '../../../core/time';
import { getInstantOnDay } from '../../../core/wayfinding/boardingTime';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenHeader from '../../components/ScreenHeader';
import TextField from '../../components/TextField';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { setFlight, type Flight } from '../../store/flightStore';
import { describeBoarding } from '../../wayfinding/flightText';
import { useFlight } from '../../wayfinding/useFlight';
import ChipField from './ChipField';
import { useFlightForm } from './useFlightForm';

const MAX_FIELD_LENGTH = 16;

function listDayOptions(timezone: string, now: number) {
  return Array.from({ length: MAX_DAYS_AHEAD + 1 }, (_, dayOffset) => {
    const noon = getInstantOnDay(dayOffset, DAY_MS / 2, timezone, now);
    return { value: dayOffset, label: formatRelativeDay(noon, timezone, now) };
  });
}

export default function FlightForm({ airport }: { airport: Airport }) {
  const navigation = useNavigation();
  const savedFlight = useFlight(airport.id);
  const form = useFlightForm(airport, savedFlight);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const gateInputRef = useRef<TextInput>(null);
  const timeInputRef = useRef<TextInput>(null);
  const { now, fields, boarding, gateTerminals, updateFields } = form;
  const { timezone } = airport;

  useDiscardPrompt(form.hasTypedChanges && !isSaved);
  // An effect, so that the prompt above is released before leaving.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  function saveAndClose(flight: Flight | null) {
    setFlight(airport.id, flight);
    setIsSaved(true);
  }

  function getGateHint() {
    if (form.isGateMissingFromPlan) {
      return "This gate isn't on our map, so we can't show walk times.";
    }
    return fields.gateText === ''
      ? 'No gate yet? Just choose the terminal.'
      : 'As on your boarding pass.';
  }

  function handleSubmit() {
    if (form.flight) {
      saveAndClose(form.flight);
      return;
    }
    setShowsErrors(true);
    // Focus scrolls the first card with an error into view.
    (form.isGateValid && form.terminal
      ? timeInputRef
      : gateInputRef
    ).current?.focus();
  }

  return (
    <Screen
      scroll
      header={
        <ScreenHeader
          title="Your flight"
          subtitle={`See what fits before you leave ${airport.code}`}
        />
      }
      footer={
        <ScreenFooter>
          <Button label="Save flight" onPress={handleSubmit} />
        </ScreenFooter>
      }
    >
      <Card>
        <TextField
          ref={gateInputRef}
          label="Gate"
          value={fields.gateText}
          onChangeText={form.changeGate}
          hint={getGateHint()}
          error={
            showsErrors && !form.isGateValid
              ? 'Enter one gate, such as B22 or 14.'
              : null
          }
          maxLength={MAX_FIELD_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => timeInputRef.current?.focus()}
        />
        {airport.terminals.length > 1 && (
          <ChipField
            label="Terminal"
            options={airport.terminals.map(terminal => ({
              label: terminal,
              value: terminal,
            }))}
            value={form.terminal}
            onChange={terminal => updateFields({ terminal })}
            hint={
              gateTerminals.length > 1
                ? `More than one terminal has this gate: ${gateTerminals.join(
                    ', ',
                  )}.`
                : undefined
            }
            error={
              showsErrors && !form.terminal
                ? 'Choose your terminal.'
                : undefined
            }
          />
        )}
      </Card>
      <Card>
        <TextField
          ref={timeInputRef}
          label="Boarding time"
          value={fields.timeText}
          onChangeText={timeText => updateFields({ timeText })}
          hint={
            boarding.ok
              ? describeBoarding(boarding.value, timezone, now)
              : `Airport time (${formatZoneLabel(
                  now,
                  timezone,
                )}), such as 3:45 PM or 15:45.`
          }
          error={showsErrors && !boarding.ok ? boarding.error.message : null}
          maxLength={MAX_FIELD_LENGTH}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="done"
        />
        <ChipField
          label="Day"
          options={listDayOptions(timezone, now)}
          value={form.dayOffset}
          onChange={dayOffset => updateFields({ dayOffset })}
        />
      </Card>
      <AppText variant="caption" align="center">
        Your flight stays on this device, so update it if the gate or time
        changes.
      </AppText>
      {savedFlight && (
        <Button
          label="Remove flight"
          variant="danger"
          onPress={() => saveAndClose(null)}
        />
      )}
    </Screen>
  );
}
