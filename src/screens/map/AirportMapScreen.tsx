import { useState } from 'react';
import type { Airport } from '../../../core/api/airports';
import Button from '../../components/Button';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useFilteredRestaurants } from '../../hooks/useFilteredRestaurants';
import { useFilterStore } from '../../store/filterStore';
import { useDrawablePlan } from '../../wayfinding/useAirportPlan';
import HomeFilters from '../home/HomeFilters';
import MapNotice from './MapNotice';
import MapPlaceholder from './MapPlaceholder';
import PlanMap from './PlanMap';
import TerminalDiagramList from './TerminalDiagramList';

/** Every restaurant that passes Home's filters, on the plan or in the terminal diagram list. */
export default function AirportMapScreen({ airport }: { airport: Airport }) {
  const planQuery = useDrawablePlan(airport.id);
  const { query, restaurants, hasDietaryFilterFailed } =
    useFilteredRestaurants();
  const terminal = useFilterStore(state => state.terminal);
  const [prefersList, setPrefersList] = useState(false);
  const airportPlan = prefersList ? null : planQuery.data;

  function renderContent() {
    if (!query.data) {
      return <QueryFallback query={query} placeholder={<MapPlaceholder />} />;
    }
    if (airportPlan === undefined && !planQuery.error) {
      return <MapPlaceholder />;
    }
    return (
      <>
        <MapNotice
          planQuery={planQuery}
          visiblePlan={airportPlan?.plan}
          restaurants={restaurants}
          hasDietaryFilterFailed={hasDietaryFilterFailed}
          onShowList={() => setPrefersList(true)}
        />
        {airportPlan ? (
          <PlanMap
            key={airportPlan.id}
            airportId={airport.id}
            airportPlan={airportPlan}
            restaurants={restaurants}
            terminal={terminal}
          />
        ) : (
          <TerminalDiagramList
            terminals={terminal ? [terminal] : airport.terminals}
            restaurants={restaurants}
          />
        )}
      </>
    );
  }

  const viewToggle = planQuery.data && (
    <Button
      variant="text"
      size="small"
      icon={prefersList ? 'map-outline' : 'list-outline'}
      label={prefersList ? 'Map' : 'List'}
      onPress={() => setPrefersList(!prefersList)}
    />
  );
  return (
    <Screen
      header={
        <ScreenHeader title={`${airport.code} map`} trailing={viewToggle}>
          <HomeFilters terminals={airport.terminals} hasFlight={false} />
        </ScreenHeader>
      }
    >
      {renderContent()}
    </Screen>
  );
}
