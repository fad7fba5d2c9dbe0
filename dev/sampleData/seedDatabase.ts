import { sql } from 'kysely';
import { staffRoleSchema } from '../../core/api/staff';
import { findOrCreateUser } from '../../server/account/users';
import { buildItemRow } from '../../server/catalog/menuItems';
import { buildRestaurantRow } from '../../server/catalog/restaurants';
import type { Database } from '../../server/database/database';
import {
  getSampleMenu,
  sampleAirports,
  sampleCoupons,
  sampleMenus,
  STAFF_EMAILS,
} from '.';
import { runwayBurger } from './brands/runwayBurger';
import { loadSamplePictures } from './samplePictures';

async function insertPictures(transaction: Database): Promise<void> {
  const pictures = await loadSamplePictures();
  await transaction
    .insertInto('images')
    .values(pictures.map(({ imageId }) => ({ id: imageId })))
    .execute();
  await transaction
    .insertInto('imageVariants')
    .values(
      pictures.flatMap(({ imageId, variants }) =>
        variants.map(variant => ({ ...variant, imageId })),
      ),
    )
    .execute();
}

async function insertCatalog(transaction: Database): Promise<void> {
  await transaction.insertInto('airports').values(sampleAirports).execute();
  await transaction
    .insertInto('restaurants')
    .values(sampleMenus.map(menu => buildRestaurantRow(menu.restaurant)))
    .execute();
  await transaction
    .insertInto('menuItems')
    .values(
      sampleMenus.flatMap(menu =>
        menu.items.map((item, position) => ({
          ...buildItemRow(item),
          position,
        })),
      ),
    )
    .execute();
  await transaction
    .insertInto('coupons')
    .values(
      sampleCoupons.map(coupon => ({
        ...coupon,
        expiresAt: new Date(coupon.expiresAt),
      })),
    )
    .execute();
}

async function insertStaff(transaction: Database): Promise<void> {
  const { restaurant } = getSampleMenu(runwayBurger.name);
  for (const role of staffRoleSchema.options) {
    const user = await findOrCreateUser(transaction, STAFF_EMAILS[role]);
    await transaction
      .insertInto('staffMembers')
      .values({
        userId: user.id,
        role,
        restaurantId: role === 'operator' ? null : restaurant.id,
      })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

/** Fills a migrated database with the sample data. Does nothing when it already has an airport. */
export async function seedDatabase(db: Database): Promise<void> {
  await db.transaction().execute(async transaction => {
    // Serializes dev servers that start together on one database.
    await sql`LOCK TABLE airports IN SHARE ROW EXCLUSIVE MODE`.execute(
      transaction,
    );
    const airport = await transaction
      .selectFrom('airports')
      .select('id')
      .limit(1)
      .executeTakeFirst();
    if (!airport) {
      await insertPictures(transaction);
      await insertCatalog(transaction);
      await insertStaff(transaction);
    }
  });
}
