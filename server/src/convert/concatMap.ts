/** `flatMap` for lists of lists, which V8 runs far slower than this loop. */
export function concatMap<Item, Member>(
  items: Item[],
  membersOf: (item: Item) => Member[],
): Member[] {
  const members: Member[] = [];
  for (const item of items) {
    for (const member of membersOf(item)) {
      members.push(member);
    }
  }
  return members;
}
