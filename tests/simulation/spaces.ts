interface Space {
  owner: string;
  invited: Set<string>;
  /** Those whose share has been ended for certain, and how many writes had been made by then. */
  revoked: Map<string, number>;
}

/** Whom the users have invited to their notebooks, and whom they have removed. */
export class Spaces {
  private readonly spaces = new Map<string, Space>();
  /** By write, how many were made before it, of any note and on any device. */
  private readonly order = new Map<string, number>();

  ownerOf(id: string | undefined): string | undefined {
    return this.spaces.get(id ?? '')?.owner;
  }

  /** Call before asking the server, which may act even if no answer comes. */
  invite(id: string, owner: string, email: string): void {
    const space = this.spaces.get(id) ?? { owner, invited: new Set(), revoked: new Map() };
    this.spaces.set(id, space);
    space.invited.add(email);
    space.revoked.delete(email);
  }

  revoke(id: string, email: string): void {
    this.spaces.get(id)?.revoked.set(email, this.order.size);
  }

  isRevoked(id: string, email: string): boolean {
    return !!this.spaces.get(id)?.revoked.has(email);
  }

  listInvited(id: string | undefined): string[] {
    return [...(this.spaces.get(id ?? '')?.invited ?? [])];
  }

  wasInvited(id: string, email: string): boolean {
    return !!this.spaces.get(id)?.invited.has(email);
  }

  observe(writeId: string): void {
    if (!this.order.has(writeId)) this.order.set(writeId, this.order.size);
  }

  /** Whether a member may have this write, which must not have been observed yet if it is their own. */
  mayHave(id: string, email: string, writeId: string): boolean {
    const revokedAt = this.spaces.get(id)?.revoked.get(email) ?? Infinity;
    return this.wasInvited(id, email) && (this.order.get(writeId) ?? -1) < revokedAt;
  }

  /** As `Ledger.backUp`. */
  backUp(): () => void {
    const known = new Map([...this.spaces].map(([id, { revoked }]) => [id, new Map(revoked)]));
    return () => {
      for (const [id, { revoked }] of this.spaces)
        for (const [email, writes] of revoked)
          if (known.get(id)?.get(email) !== writes) revoked.set(email, Infinity);
    };
  }
}
