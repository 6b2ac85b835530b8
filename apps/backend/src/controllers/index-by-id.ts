export function indexById<Entity extends { id: string }>(records: Entity[]): Map<string, Entity> {
  return new Map(records.map((record) => [record.id, record]));
}
