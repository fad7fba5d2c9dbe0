import type { Generated, GeneratedAlways } from 'kysely';
import type { ModifierGroup } from '../../core/api/menus';
import type { OpeningPeriod, PickupZone } from '../../core/api/restaurants';
import type { Allergen, DietaryTag } from '../../core/dietary';
import type { OptionalJsonColumn } from '../database/columns';

export interface CatalogTables {
  airports: {
    id: Generated<string>;
    code: string;
    name: string;
    city: string;
    lat: number;
    lng: number;
    timezone: string;
    indoorMapAvailable: Generated<boolean>;
    terminals: string[];
    planVersion: number | null;
    version: GeneratedAlways<string>;
  };
  restaurants: {
    id: Generated<string>;
    airportId: string;
    name: string;
    cuisine: string;
    imageId: string | null;
    terminal: string;
    gateNear: Generated<string>;
    floor: Generated<number>;
    lat: number;
    lng: number;
    pinPlaced: Generated<boolean>;
    hours: OptionalJsonColumn<OpeningPeriod[]>;
    closedDates: Generated<string[]>;
    prepMinutes: Generated<number>;
    extraPrepMinutes: Generated<number>;
    slotOrderLimit: number | null;
    pickupPoint: string;
    pickupZone: PickupZone;
    acceptingOrders: Generated<boolean>;
    listed: Generated<boolean>;
    taxRateMillionths: number;
    version: GeneratedAlways<string>;
  };
  menuItems: {
    id: Generated<string>;
    restaurantId: string;
    category: string;
    position: Generated<number>;
    name: string;
    description: Generated<string>;
    priceCents: number;
    imageId: string | null;
    soldOut: Generated<boolean>;
    modifierGroups: OptionalJsonColumn<ModifierGroup[]>;
    dietaryTags: Generated<DietaryTag[]>;
    allergens: Allergen[] | null;
  };
  images: {
    id: Generated<string>;
    uploaderRestaurantId: string | null;
    usedAsCover: Generated<boolean>;
    lastUsedAt: Generated<Date>;
  };
  imageVariants: {
    imageId: string;
    maxWidth: number;
    bytes: Buffer;
  };
}
