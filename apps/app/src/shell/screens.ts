/** The screens that the sidebar leads to. Each name is an address and a group of strings. */
export const SCREENS = [
  { name: 'daily', icon: 'calendar' },
  { name: 'reminders', icon: 'reminder' },
] as const;
