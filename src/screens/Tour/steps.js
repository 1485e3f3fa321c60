/** Each step opens `tab` and spotlights the first of `targetNames` that is on screen. */
export default [
  {
    tab: 'Listings',
    targetNames: ['ListingsTab'],
    title: 'Start with a listing',
    message: 'Your homes live here, with their photos and a page you can share.',
  },
  {
    tab: 'OpenHouses',
    targetNames: ['newOpenHouse'],
    title: 'Plan an open house',
    message: 'Each one starts here: pick the home, the time and the questions you want to ask.',
  },
  {
    tab: 'OpenHouses',
    targetNames: ['startKiosk', 'OpenHousesTab'],
    title: 'Open the kiosk at the door',
    message:
      'On the day, your open house shows “Start kiosk”. It turns this device into the sign-in sheet, even with no signal.',
  },
  {
    tab: 'Leads',
    targetNames: ['LeadsTab'],
    title: 'Every visitor becomes a lead',
    message: 'They appear here as they sign in. Rate them, add notes and export them.',
  },
  {
    tab: 'Settings',
    targetNames: ['SettingsTab'],
    title: 'Make it yours',
    message: 'Add your photo and brokerage, write your follow-up email, or replay this tour.',
  },
];
