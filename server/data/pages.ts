import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 50;

/** Visits everything that a query matches, a page at a time. */
export async function forEachDocument<T>(
  query: Query<T>,
  visit: (document: QueryDocumentSnapshot<T>) => Promise<unknown>,
): Promise<void> {
  const firstPage = query.limit(PAGE_SIZE);
  let page: Query<T> | null = firstPage;
  while (page) {
    const documents: QueryDocumentSnapshot<T>[] = (await page.get()).docs;
    await Promise.all(documents.map(visit));
    page = documents.length === PAGE_SIZE ? firstPage.startAfter(documents.at(-1)) : null;
  }
}
