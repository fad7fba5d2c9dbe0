import { useController, useFormContext } from 'react-hook-form';
import type { OpeningPeriod } from '../../../../core/api/restaurants';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import { useCurrentRestaurant } from '../../shell/useCurrentRestaurant';
import DayHours from './DayHours';
import type { SettingsFormInputs } from './settingsForm';

const DAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export default function HoursCard() {
  const { restaurant } = useCurrentRestaurant();
  const { control } = useFormContext<SettingsFormInputs>();
  const { field, fieldState } = useController({ control, name: 'hours' });

  function replacePeriods(days: number[], periods: OpeningPeriod[]) {
    const hours = [
      ...field.value.filter(period => !days.includes(period.day)),
      ...days.flatMap(day => periods.map(period => ({ ...period, day }))),
    ];
    field.onChange(hours.sort((a, b) => a.day - b.day));
  }

  return (
    <Card
      title="Opening hours"
      description={`In local time at ${restaurant.airportCode}. For 24 hours, open and close at 12:00 AM.`}
    >
      {field.value.length === 0 && (
        <Notice tone="warning">
          Travelers cannot order until you open at least one day.
        </Notice>
      )}
      <div>
        {DAYS_FROM_MONDAY.map(day => {
          const periods = field.value.filter(period => period.day === day);
          return (
            <DayHours
              key={day}
              day={day}
              periods={periods}
              showsErrors={fieldState.invalid}
              onChange={changedPeriods => replacePeriods([day], changedPeriods)}
              onCopyToAllDays={() => replacePeriods(DAYS_FROM_MONDAY, periods)}
            />
          );
        })}
      </div>
    </Card>
  );
}
