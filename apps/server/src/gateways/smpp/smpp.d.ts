// The parts of the package that the text gateway and the sandbox use. It ships no types.
declare module 'smpp' {
  import type { EventEmitter } from 'node:events';
  import type { Socket } from 'node:net';

  export type Fields = Record<string, string | number | Buffer>;

  export interface Pdu {
    command: string;
    command_status: number;
    system_id?: string;
    password?: string;
    interface_version?: number;
    source_addr?: string;
    destination_addr?: string;
    esm_class?: number;
    registered_delivery?: number;
    /** A Buffer when the package does not know the `data_coding`. */
    short_message?: { message: string | Buffer; udh?: Buffer[] };
    message_payload?: { message: string | Buffer };
    message_id?: string;
    receipted_message_id?: string;
    message_state?: number;
    isResponse(): boolean;
    response(fields?: Fields): Pdu;
  }

  export interface Session extends EventEmitter<{ pdu: [Pdu]; error: [Error]; close: [] }> {
    /** False when the socket can no longer be written to. */
    send(pdu: Pdu, onResponse?: (response: Pdu) => void): boolean;
  }

  type StatusName =
    | 'OK'
    | 'BINDFAIL'
    | 'INVBNDSTS'
    | 'INVCMDID'
    | 'INVDSTADR'
    | 'INVPASWD'
    | 'MSGQFUL'
    | 'THROTTLED'
    | 'X_P_APPN'
    | 'X_R_APPN'
    | 'X_T_APPN';

  const smpp: Record<`ESME_R${StatusName}`, number> & {
    Session: new (options: { socket: Socket }) => Session;
    PDU: new (command: string, fields?: Fields) => Pdu;
  };
  export default smpp;
}
