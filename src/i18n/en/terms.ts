export const terms = {
  title: 'Terms of use',
  subtitle: 'What to expect from Quakeglass.',
  topics: {
    warning: {
      title: 'Not an early warning',
      body: 'Earthquakes and alerts appear minutes after they happen, and an alert can be late or never arrive. In an emergency, and for tsunami warnings, follow your local authorities.',
    },
    accuracy: {
      title: 'Figures can change',
      body: 'Agencies revise and withdraw reports. Shaking estimates and map lines are approximate. Everything is provided as it is, for information, and not for safety, engineering or insurance decisions.',
    },
    renewal: {
      title: 'Pro renews automatically',
      body: 'Your store account is charged when you subscribe, then every month or year. To stop the next payment, cancel in your store account at least 24 hours before the period ends. Deleting the app does not cancel it.',
    },
    cancellation: {
      title: 'If you cancel',
      body: 'You keep Pro until the end of the period you paid for, and your filters and alerts are not deleted. The store handles refunds.',
    },
    rights: {
      title: 'Your rights',
      body: 'The standard licence terms of the store you got Quakeglass from also apply. Nothing here limits your rights as a consumer.',
    },
  },
} as const;
