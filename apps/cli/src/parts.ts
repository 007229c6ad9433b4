export interface Part {
  close: () => Promise<void>;
}

/** Has a part closed when the whole stops, or fails to start. */
export type Own = <Owned extends Part>(part: Owned) => Owned;

/** Starts parts that stand on each other, and closes them in the opposite order. */
export async function startTogether<Started>(
  start: (own: Own) => Promise<Started>
): Promise<Started & Part> {
  const parts: Part[] = [];
  const own: Own = (part) => (parts.push(part), part);
  async function close() {
    for (const part of parts.splice(0).reverse()) await part.close();
  }

  try {
    return { ...(await start(own)), close };
  } catch (error) {
    await close();
    throw error;
  }
}
