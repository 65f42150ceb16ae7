export const sunday = {
  title: 'Sunday’s readings',
  offer: 'Follow the Roman Catholic lectionary',
  calendar: 'Liturgical calendar',
  countries: { US: 'United States', BR: 'Brazil', ES: 'Spain', MX: 'Mexico' },
  off: 'Don’t show the readings',
  when: '{{date}} · Year {{cycle}}',
  earlier: 'Earlier readings',
  later: 'Later readings',
  roles: {
    procession: 'At the procession',
    first: 'First reading',
    psalm: 'Responsorial psalm',
    second: 'Second reading',
    reading: 'Reading',
    gospel: 'Gospel',
  },
  write: 'Start a note with these readings',
  failed: 'Sunday’s readings could not be loaded. Connect and try again.',
  outOfRange: 'The calendar runs from 2025 to 2060. Check this device’s date.',
  credit:
    'Readings follow the Roman Lectionary (Ordo Lectionum Missae). Not an official edition. Calendar computed with romcal.',
};
