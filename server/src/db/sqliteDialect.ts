import {
  SqliteAdapter,
  SqliteDialect,
  SqliteQueryCompiler,
  ValueNode,
  type LimitNode,
} from 'kysely';

/** Kysely would migrate SQLite outside a transaction, where a kill leaves half a migration. */
class AtomicMigrations extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** SQLite plans a statement again at every run if its limit is a parameter. */
class WrittenLimits extends SqliteQueryCompiler {
  protected override visitLimit(node: LimitNode): void {
    const { limit } = node;
    super.visitLimit(
      ValueNode.is(limit) && Number.isInteger(limit.value)
        ? { ...node, limit: ValueNode.createImmediate(limit.value) }
        : node,
    );
  }
}

export class TunedSqliteDialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new AtomicMigrations();
  }

  override createQueryCompiler(): SqliteQueryCompiler {
    return new WrittenLimits();
  }
}
