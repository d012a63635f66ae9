/** Text limits count code points, as the server does. String.length counts an emoji as two. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
