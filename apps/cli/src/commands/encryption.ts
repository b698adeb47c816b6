import type { Encryption } from '@shn/core';
import type { Command } from 'commander';
import { withProfile } from '../profile';
import { describeEncryption, reportKeyNotices } from '../terminal/encryption-report';
import { readSecret } from '../terminal/input';
import { print } from '../terminal/output';

const PASSWORD = 'SHN_MASTER_PASSWORD';
const NEW_PASSWORD = 'SHN_NEW_MASTER_PASSWORD';

const readPassword = () => readSecret(PASSWORD, 'Master password');
const readPasswordOrRecoveryKey = () => readSecret(PASSWORD, 'Master password or recovery key');

/** Asks twice, since nobody can reset a master password that was mistyped. */
async function readNewPassword(variable: string): Promise<string> {
  const password = await readSecret(variable, 'New master password (not your sign-in password)');
  if (password !== (await readSecret(variable, 'Again'))) throw new Error('The passwords differ');
  const { ratePassword } = await import('@shn/core');
  if (ratePassword(password) === 'weak') {
    console.error('shn: That password is easy to guess; five or more unrelated words are not.');
  }
  return password;
}

async function printRecoveryKey(encryption: Encryption, recoveryKey: string): Promise<void> {
  console.error('shn: Keep this recovery key somewhere safe. It is not shown again.');
  print(recoveryKey);
  await encryption.confirmRecoveryKeySaved(recoveryKey);
}

export function addEncryptionCommands(program: Command): void {
  const group = program
    .command('encryption')
    .description(`end-to-end encryption; the password comes from a prompt or ${PASSWORD}`);
  const add = (
    name: string,
    description: string,
    work: (encryption: Encryption) => Promise<void>,
  ) =>
    group
      .command(name)
      .description(description)
      .action(() => withProfile(program, ({ encryption }) => work(encryption)));

  add(
    'enable',
    'turn it on and print the recovery key; `shn sync` then converts the server',
    async (encryption) => {
      await printRecoveryKey(encryption, await encryption.enable(await readNewPassword(PASSWORD)));
    },
  );
  add('unlock', 'fetch the key and keep it in this profile', async (encryption) => {
    await encryption.unlock(await readPasswordOrRecoveryKey());
  });
  group
    .command('status')
    .description("show the key, the conversion's progress and any warnings")
    .option('--json', 'print an object with every field')
    .action(({ json }: { json?: boolean }) =>
      withProfile(program, async ({ encryption }) => {
        const status = await encryption.status();
        print(json ? JSON.stringify(status) : describeEncryption(status));
        await reportKeyNotices(encryption);
      }),
    );

  add(
    'change-password',
    `the new one comes from a prompt or ${NEW_PASSWORD}`,
    async (encryption) => {
      const secret = await readPasswordOrRecoveryKey();
      await encryption.changePassword(secret, await readNewPassword(NEW_PASSWORD));
    },
  );
  add('new-recovery-key', 'replace the recovery key and print the new one', async (encryption) => {
    await printRecoveryKey(
      encryption,
      await encryption.replaceRecoveryKey(await readPasswordOrRecoveryKey()),
    );
  });
  add('recovery-key', 'print a recovery key that was made and never shown', async (encryption) => {
    const { unsavedRecoveryKey } = await encryption.notices();
    if (!unsavedRecoveryKey)
      throw new Error('No recovery key is waiting to be shown; `new-recovery-key` makes another');
    await printRecoveryKey(encryption, unsavedRecoveryKey);
  });
  add('re-encrypt', 'move to a new key and print its recovery key', async (encryption) => {
    await printRecoveryKey(encryption, await encryption.reencrypt(await readPassword()));
  });
  add('decrypt', 'turn it off, or agree to another device having done so', async (encryption) => {
    if ((await encryption.status()).mode === 'decrypt-requested') await encryption.confirmDecrypt();
    else await encryption.decrypt(await readPasswordOrRecoveryKey());
  });
  add('keep', 'turn it on again after another device turned it off', (encryption) =>
    encryption.keepEncrypted(),
  );
  add('accept', 'take in the items that came in the clear', (encryption) =>
    encryption.acceptUnverified(),
  );
  add('discard', 'remove unverified items from the server', (encryption) =>
    encryption.discardUnverified(),
  );
  add('dismiss', 'clear the warnings about the server', (encryption) =>
    encryption.dismissIncidents(),
  );
}
