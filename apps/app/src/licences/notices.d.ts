// The build writes this file: each licence text, with the bundled packages that come under it.
declare module '*/notices.json' {
  const notices: { packages: string[]; text: string }[];
  export default notices;
}
