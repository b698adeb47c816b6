/** The screens that the sidebar leads to. Each name is an address and a group of strings. */
export const SCREENS = [
  { name: 'daily', icon: 'calendar' },
  { name: 'boards', icon: 'board' },
  { name: 'reminders', icon: 'reminder' },
  { name: 'graph', icon: 'graph' },
] as const;
