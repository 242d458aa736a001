import { Timestamp } from 'firebase-admin/firestore';

/** A domain type as Firestore holds it: each `…At` field is a Timestamp. */
export type Stored<T> = {
  [Key in keyof T]: Key extends `${string}At` ? Exclude<T[Key], number> | Timestamp : T[Key];
};

export function convertFromStored<T>(document: Stored<T>): T {
  return Object.fromEntries(
    Object.entries(document).map(([key, value]) => [
      key,
      value instanceof Timestamp ? value.toMillis() : value,
    ]),
  ) as T;
}
