export const search = {
  filters: 'Search filters',
  cutShort: 'That is too long. Only its start is searched for.',
  save: 'Save this search',
  saved: 'Saved searches',
  remove: 'Delete saved search',
  removed: 'Saved search deleted',
} as const;

export const calendar = {
  previous: 'Previous month',
  next: 'Next month',
  time: 'Time',
  badTime: 'Enter a time, such as 08:30 or 5:15 pm.',
} as const;

export const todo = {
  dueDate: 'Due date',
  removeDue: 'Remove due date',
  movedOn: 'Done. Next due {{date}}',
} as const;

export const repeat = {
  title: 'Repeat',
  never: 'Never',
  custom: 'Custom…',
  written: 'Write a rule…',
  rrule: 'iCalendar rule (RRULE)',
  every: {
    DAILY_one: 'Every day',
    DAILY_other: 'Every {{count}} days',
    WEEKLY_one: 'Every week',
    WEEKLY_other: 'Every {{count}} weeks',
    MONTHLY_one: 'Every month',
    MONTHLY_other: 'Every {{count}} months',
    YEARLY_one: 'Every year',
    YEARLY_other: 'Every {{count}} years',
  },
  weekdays: 'Every weekday',
  on: '{{text}} on {{days}}',
  times_one: '{{text}}, once',
  times_other: '{{text}}, {{count}} times',
  until: '{{text}}, until {{day}}',
  interval: 'Every',
  unit: 'Unit',
  units: { DAILY: 'Days', WEEKLY: 'Weeks', MONTHLY: 'Months', YEARLY: 'Years' },
  ending: 'End',
  endings: { never: 'No end', count: 'Count', until: 'End date' },
  count: 'Times in all',
  lastDay: 'Last day',
  dayFormat: 'YYYY-MM-DD',
  badNumber: 'Enter a whole number from 1 to 9999.',
  badDay: 'Enter a day, such as 2030-06-30.',
} as const;

export const daily = {
  title: 'Daily',
  today: 'Today',
  openToday: 'Open today’s note',
  previous: 'Previous daily note',
  next: 'Next daily note',
  withNote: '{{day}}, has a note',
  blank: 'Nothing written yet',
  empty: 'No daily notes yet',
  emptyAdvice: 'Choose a day to start one.',
} as const;

export const templates = {
  title: 'Templates',
  use: 'New from template',
  new: 'New template',
  daily: 'Edit the daily template',
} as const;

export const reminders = {
  title: 'Reminders',
  one: 'Reminder',
  add: 'Remind me',
  at: 'Reminder {{date}}',
  isDue: 'Reminder: {{title}}',
  remove: 'Remove reminder',
  pick: 'Choose a time…',
  overdue: 'Overdue',
  upcoming: 'Upcoming',
  none: 'No reminders',
  advice: 'Choose “Remind me” in a note’s menu, or give a to-do a due date.',
  snooze: 'Snooze',
  snoozeNote: 'Snooze {{title}}',
  snoozeSoon: 'Snooze 10 minutes',
  snoozes: { soon: 'In 10 minutes', hour: 'In an hour', day: 'This time tomorrow' },
  allow: 'Allow',
  unasked: 'To be told when a reminder is due, allow notifications.',
  inexact:
    'Reminders may come up to an hour late. To get them on time, allow “Alarms & reminders” for this app.',
  openSetting: 'Open settings',
  denied:
    'Notifications are turned off for this app. Your reminders are kept; turn notifications on in your device’s or browser’s settings to be told of them.',
} as const;
