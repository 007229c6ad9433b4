/** A reason not to start that whoever runs the server can act on. It is shown without a stack. */
export class StartError extends Error {}
