/** Requests a second that one node takes. */
export interface RateLimits {
  perAddress: number;
  perSession: number;
}

export interface Settings {
  host: string;
  /** The API and the web app. 0 takes any free port. */
  port: number;
  /** Where the back office and monitoring listen. Loopback unless given. */
  privateHost?: string;
  officePort: number;
  /** Liveness, readiness and metrics. Without it nothing is measured. */
  monitoringPort?: number;
  /** In PEM, for the API and the back office. */
  tls?: { cert: string; key: string };
  /** Addresses and ranges whose word on the client's address is taken. Nobody else's is. */
  trustedProxies?: string[];
  rateLimits?: Partial<RateLimits>;
  /** The folder of the built web app, when this node serves it. */
  webRoot?: string;
  supportPhone: string;
  /** Lets the sandbox move time forward. */
  movableClock: boolean;
}
