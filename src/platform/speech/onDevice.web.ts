/** A browser decides by itself where speech is recognised. */
export async function hearsOnDevice(_locale: string): Promise<boolean> {
  return false;
}
