import type { OpeningPeriod } from '../../core/api/restaurants';
import { crosswindFishShack } from './brands/crosswindFishShack';
import { curbsideCoffee } from './brands/curbsideCoffee';
import { firstFlightDiner } from './brands/firstFlightDiner';
import { greenGate } from './brands/greenGate';
import { hangarSmokehouse } from './brands/hangarSmokehouse';
import { idlewildBagels } from './brands/idlewildBagels';
import { levantLayover } from './brands/levantLayover';
import { petitDepart } from './brands/petitDepart';
import { redEyeNoodles } from './brands/redEyeNoodles';
import { runwayBurger } from './brands/runwayBurger';
import { saffronRoute } from './brands/saffronRoute';
import { tailwindPizza } from './brands/tailwindPizza';
import { taqueriaVuelo } from './brands/taqueriaVuelo';
import { upperDeckSushi } from './brands/upperDeckSushi';
import type { SampleBrand } from './brands/types';

/** A location with no gate is before security. */
export type SampleLocation = [
  brand: SampleBrand,
  terminal: string,
  gateNear: string,
  hours: OpeningPeriod[],
];

function buildDailyHours(
  ...periods: [open: string, close: string][]
): OpeningPeriod[] {
  return [0, 1, 2, 3, 4, 5, 6].flatMap(day =>
    periods.map(([open, close]) => ({ day, open, close })),
  );
}

const ALL_DAY = buildDailyHours(['00:00', '00:00']);
const BREAKFAST = buildDailyHours(['05:00', '14:00']);
const DAYTIME = buildDailyHours(['06:00', '22:00']);
const LUNCH_TO_LATE = buildDailyHours(['10:30', '23:00']);
const LUNCH_TO_OVERNIGHT = buildDailyHours(['10:00', '02:00']);
const LUNCH_AND_DINNER = buildDailyHours(
  ['11:00', '15:00'],
  ['17:00', '23:30'],
);

export const LOCATIONS_BY_AIRPORT_CODE: Record<string, SampleLocation[]> = {
  JFK: [
    [runwayBurger, 'Terminal 4', 'B22', ALL_DAY],
    [redEyeNoodles, 'Terminal 5', '12', ALL_DAY],
    [firstFlightDiner, 'Terminal 4', 'B31', BREAKFAST],
    [curbsideCoffee, 'Terminal 4', '', ALL_DAY],
    [upperDeckSushi, 'Terminal 4', 'A4', LUNCH_TO_LATE],
    [tailwindPizza, 'Terminal 4', 'B39', LUNCH_TO_OVERNIGHT],
    [taqueriaVuelo, 'Terminal 5', '22', DAYTIME],
    [greenGate, 'Terminal 4', 'A7', DAYTIME],
    [idlewildBagels, 'Terminal 8', '6', DAYTIME],
    [levantLayover, 'Terminal 1', '5', ALL_DAY],
    [saffronRoute, 'Terminal 1', '9', LUNCH_AND_DINNER],
    [crosswindFishShack, 'Terminal 8', '14', LUNCH_TO_LATE],
    [petitDepart, 'Terminal 5', '4', DAYTIME],
    [hangarSmokehouse, 'Terminal 8', '38', LUNCH_TO_LATE],
  ],
  LAX: [
    [runwayBurger, 'Terminal B', '150', ALL_DAY],
    [taqueriaVuelo, 'Terminal 1', '12', DAYTIME],
    [greenGate, 'Terminal 3', '33', DAYTIME],
    [upperDeckSushi, 'Terminal B', '204', LUNCH_TO_OVERNIGHT],
    [firstFlightDiner, 'Terminal 7', '72', BREAKFAST],
    [curbsideCoffee, 'Terminal 4', '', ALL_DAY],
  ],
  ORD: [
    [runwayBurger, 'Terminal 1', 'B9', ALL_DAY],
    [tailwindPizza, 'Terminal 3', 'H6', LUNCH_TO_LATE],
    [hangarSmokehouse, 'Terminal 1', 'C18', LUNCH_TO_LATE],
    [redEyeNoodles, 'Terminal 5', 'M12', ALL_DAY],
    [petitDepart, 'Terminal 2', 'F5', DAYTIME],
  ],
  ATL: [
    [hangarSmokehouse, 'Concourse B', 'B18', LUNCH_TO_LATE],
    [runwayBurger, 'Concourse A', 'A19', ALL_DAY],
    [firstFlightDiner, 'Concourse T', 'T6', BREAKFAST],
    [levantLayover, 'Concourse F', 'F7', DAYTIME],
  ],
  DFW: [
    [taqueriaVuelo, 'Terminal C', 'C21', ALL_DAY],
    [hangarSmokehouse, 'Terminal D', 'D22', LUNCH_TO_LATE],
    [curbsideCoffee, 'Terminal A', '', DAYTIME],
  ],
  DEN: [
    [greenGate, 'Concourse B', 'B38', DAYTIME],
    [runwayBurger, 'Concourse A', 'A39', ALL_DAY],
    [tailwindPizza, 'Concourse C', 'C40', LUNCH_TO_LATE],
  ],
  SEA: [
    [crosswindFishShack, 'Concourse C', 'C10', LUNCH_TO_LATE],
    [redEyeNoodles, 'Concourse A', 'A5', ALL_DAY],
    [petitDepart, 'Concourse N', 'N12', DAYTIME],
  ],
  BOS: [
    [crosswindFishShack, 'Terminal C', 'C17', LUNCH_TO_LATE],
    [idlewildBagels, 'Terminal B', 'B22', DAYTIME],
    [curbsideCoffee, 'Terminal E', '', ALL_DAY],
  ],
  PHX: [
    [taqueriaVuelo, 'Terminal 4', 'C11', ALL_DAY],
    [greenGate, 'Terminal 3', 'F5', DAYTIME],
    [saffronRoute, 'Terminal 4', 'B6', LUNCH_AND_DINNER],
  ],
};
