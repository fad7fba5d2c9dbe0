// Plain data in the API's shapes. Nothing here may import a Node module, as the app's screen tests use it too.
export { sampleAirports } from './airports';
export { sampleCoupons } from './coupons';
export { getSampleItem, getSampleMenu, sampleMenus } from './menus';
export { STAFF_EMAILS } from './staff';
