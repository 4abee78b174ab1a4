import type { Output, Position, ReportedAlmanac, Rule, RuleBody, State } from '@light-timer/protocol';
import type { StoreApi } from 'zustand/vanilla';
import type { Failure } from '@/lib/switch-client/failure';

/** Read with `useStore(store, selector)`. Only `sync` writes. */
export type Store<Value> = Pick<StoreApi<Value>, 'getState' | 'getInitialState' | 'subscribe'>;
export type ById<Value> = Readonly<Record<string, Value>>;

/** Of a switch's or a group's name, in characters. */
export const MAX_NAME_LENGTH = 40;
export const MIN_POLL_SECONDS = 10;
export const MAX_POLL_SECONDS = 300;
export const MAX_EDIT_ATTEMPTS = 10;

export type SavedSwitch = {
  id: string;
  /** Null until the first contact with a switch that was saved offline. */
  deviceId: string | null;
  name: string;
  /** A full base URL; `displayAddress` gives it as people type it. */
  localAddress: string;
  remoteUrl: string | null;
  allowHttp: boolean;
  /** False after an import: whatever secure storage holds is then not used. */
  hasPassword: boolean;
  createdAt: string;
};

export type Reach
  /** No answer yet since the app started or came back to the foreground. */
  = | 'checking'
    | 'online'
    | 'offline'
    | 'wrongPassword'
    | 'needsPassword'
    /** Another switch answers at its address. */
    | 'wrongSwitch'
    /** It was saved offline and turned out to be one that is already in the list. */
    | 'alreadyAdded';

/** What the switch last reported. An entry keeps its identity while nothing in it changes. */
export type SwitchStatus = Pick<State, 'mode' | 'manualUntil' | 'nextChange' | 'problems'> & {
  reach: Reach;
  output: Output | 'unknown';
  /** What the user last asked for, while the switch has not answered. */
  switching: Output | null;
};

/** What changes on every poll. Times are milliseconds. */
export type Contact = {
  /** By the phone's clock. */
  lastSeenAt: number;
  /** The switch's clock less the phone's: its present time is `Date.now() + clockSkewMs`. */
  clockSkewMs: number;
  utcOffsetMin: number;
};

export type SwitchInfo = { firmware: string; timeZone: string; position: Position | null };

export type CachedRules = {
  /** `none`: not fetched yet, so an empty list means nothing. `backup`: imported, and maybe out of date. */
  source: 'none' | 'backup' | 'switch';
  rules: readonly Rule[];
};

export type EditState
  = | { state: 'waiting' | 'sending' }
    | { state: 'failed'; failure: Failure }
    /** `theirs` is what the switch holds now, or null if the rule was deleted there. */
    | { state: 'conflict'; theirs: Rule | null };

/** A change to a rule that the switch has not confirmed. A rule has at most one. */
export type QueuedEdit = EditState & {
  id: string;
  switchId: string;
  ruleId: string;
  /** Null deletes the rule. */
  body: RuleBody | null;
  /** The `updatedAt` of the rule that was edited; null for a new rule. */
  basedOn: string | null;
  /** Versions that the switch may hold through our own doing, and that are therefore no conflict. */
  ours: readonly (RuleBody | null)[];
  attempts: number;
  createdAt: string;
};

export type Group = { id: string; name: string; memberIds: readonly string[]; createdAt: string };

export type MemberResult = { state: 'switching' | 'switched' } | { state: 'failed'; failure: Failure };

/** A group's latest All on or All off, with the results by switch id. */
export type GroupRun = { output: Output; results: ById<MemberResult> };

export type Settings = { pollSeconds: number; preferRemote: boolean; crashReporting: boolean };

/** Stored data that could not be read, and is kept aside on the phone. */
export type Damage = {
  part: 'switches' | 'groups' | 'settings' | 'queue' | 'cache';
  /** `newer`: a later version of the app wrote it. */
  cause: 'unreadable' | 'newer';
};

export type Stores = {
  switches: Store<readonly SavedSwitch[]>;
  /** Has an entry for every saved switch. */
  status: Store<ById<SwitchStatus>>;
  /** No entry for a switch that was never seen. */
  contact: Store<ById<Contact>>;
  info: Store<ById<SwitchInfo>>;
  /** Loaded on first use; the same store for the same id. `listRules` lays the queue over it. */
  rules: (switchId: string) => Store<CachedRules>;
  /**
   * Loaded on first use. From two days before the switch's today to at least 368 days after it, once
   * complete; it grows a quarter at a time, so check `firstDay` and `lastDay`. With no location, it
   * has the zone and every event is null.
   */
  days: (switchId: string) => Store<ReportedAlmanac | null>;
  /** Every switch's edits, oldest first. */
  queue: Store<readonly QueuedEdit[]>;
  groups: Store<readonly Group[]>;
  groupRuns: Store<ById<GroupRun>>;
  settings: Store<Settings>;
  network: Store<{ connected: boolean }>;
  damage: Store<readonly Damage[]>;
};
