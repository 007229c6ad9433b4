export interface Settings {
  host: string;
  /** The API and the web app. 0 takes any free port. */
  port: number;
  officePort: number;
  /** The folder of the built web app, when this node serves it. */
  webRoot?: string;
  /** Where texts send people to get the app. */
  joinUrl: string;
  supportPhone: string;
  /** Lets the sandbox move time forward. */
  movableClock: boolean;
}
