import { z } from 'zod';
import type { CoreServices } from '../createCoreServices';
import type { PreferenceStore } from '../storage/Storage';
import { CallbookProvider } from './CallbookProvider';
import { CALLBOOK_NAMES, CALLBOOKS } from './callbooks';
import { LookupError, type LookupProvider } from './LookupProvider';

const accountSchema = z.object({
  /** Absent while the operator is signed out. */
  callbookName: z.enum(CALLBOOK_NAMES).optional(),
  username: z.string(),
});

export type LookupAccountState = z.infer<typeof accountSchema>;

export const lookupAccountFormSchema = z.object({
  callbookName: z.enum(CALLBOOK_NAMES),
  username: z.string().trim().min(1, 'Enter your user name.'),
  password: z.string().min(1, 'Enter your password.'),
});

/** One key per callbook, so that no callbook receives the password of the other. */
function getPasswordKey(callbookName: string): string {
  return `lookup.password.${callbookName}`;
}

/** The operator's account with a callbook. */
export class LookupAccount {
  readonly store: PreferenceStore<LookupAccountState>;
  private provider?: LookupProvider;

  constructor(private readonly dependencies: Pick<CoreServices, 'platform' | 'storage'>) {
    this.store = dependencies.storage.openPreferences({
      key: 'lookupAccount',
      schema: accountSchema,
      defaults: { username: '' },
    });
  }

  /** Saves the account once the callbook has accepted it. Rejects with LookupError otherwise. */
  async signIn({ callbookName, ...login }: z.infer<typeof lookupAccountFormSchema>): Promise<void> {
    const { http, secureStore } = this.dependencies.platform;
    const provider = new CallbookProvider(http, CALLBOOKS[callbookName], login);
    await provider.startSession();
    await secureStore.setSecret(getPasswordKey(callbookName), login.password);
    if (callbookName !== this.store.getState().callbookName) await this.signOut();
    this.provider = provider;
    this.store.update({ callbookName, username: login.username });
  }

  async signOut(): Promise<void> {
    const { callbookName } = this.store.getState();
    if (!callbookName) return;
    await this.dependencies.platform.secureStore.removeSecret(getPasswordKey(callbookName));
    this.provider = undefined;
    this.store.update({ callbookName: undefined, username: '' });
  }

  /** Rejects with LookupError when there is no account or its password cannot be read. */
  async getProvider(): Promise<LookupProvider> {
    if (this.provider) return this.provider;
    const { http, secureStore } = this.dependencies.platform;
    const { callbookName, username } = this.store.getState();
    const password =
      callbookName &&
      (await secureStore.getSecret(getPasswordKey(callbookName)).catch(() => undefined));
    if (!password) throw new LookupError('refused', `No password for callbook ${callbookName}`);
    this.provider ??= new CallbookProvider(http, CALLBOOKS[callbookName], { username, password });
    return this.provider;
  }
}
