export const privacy = {
  title: 'Privacy',
  subtitle: 'Quakeglass collects no personal data.',
  topics: {
    tracking: {
      title: 'No account, no tracking',
      body: 'There is no sign-in, no analytics and no ad network. The only ad is our own, for Pro.',
    },
    location: {
      title: 'Your location stays here',
      body: 'If you allow it, the app reads your approximate location while it is open, and keeps the last one for distances and alerts. It is never sent anywhere. Switch off “Use my location” to erase it.',
    },
    records: {
      title: 'So does what you save',
      body: 'Alerts, places, filters and settings are stored on this phone and left out of cloud backups. Deleting the app deletes them.',
    },
    agencies: {
      title: 'What the agencies see',
      body: 'Earthquakes come straight from USGS and EMSC. Like any website, they see your IP address and what is requested: a period and a magnitude. History, Trends and the depth view download the whole world and pick out your area on this phone, and searches never leave it.',
    },
    details: {
      title: 'When you open an earthquake',
      body: 'Its shaking map and impact come from USGS, which then sees which earthquake you opened. Nothing is requested for one that you don’t open. The whole map is downloaded, and the shaking at your places is worked out on this phone.',
    },
    purchases: {
      title: 'Purchases',
      body: 'Your phone’s app store handles payment under its own privacy policy. Quakeglass learns whether you subscribe, but not your name or card details.',
    },
  },
} as const;
