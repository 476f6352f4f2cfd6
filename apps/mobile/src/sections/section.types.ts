import type { RecordOf, RecordType } from '@logbook/core/records';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import type { Db } from '@/db/connection.types';

/** Records of one type that a section keeps. */
export type KeptRecords = {
  [Type in RecordType]: {
    type: Type;
    /** Narrows a type that several sections use. */
    match?: Partial<RecordOf<Type>>;
    /** Leaves out those with any of these values. */
    except?: Partial<RecordOf<Type>>;
    /** Set on what the user would call an entry: the field that dates it. */
    entry?: { date: keyof RecordOf<Type>; match?: Partial<RecordOf<Type>> };
  };
}[RecordType];

/** Work that goes on while the user is on another screen. */
export interface RunningWork {
  clock: { isRunning(at: number): boolean; pause(at: number): void };
  /** Gives its cues. It is mounted only while its owner is visible, and must not query. */
  Driver: ComponentType;
}

export type Cell = string | number | null | undefined;

/** Reads a log as a line of headings and its rows, oldest first. */
export type CsvLog = (db: Db) => Promise<Cell[][]>;

/** Anything with a switch: a section, or a part of one. */
export interface Switchable {
  /** Stored in settings and backups, so it never changes. */
  key: string;
  title: () => string;
  icon: LucideIcon;
  records: KeptRecords[];
  csv?: CsvLog;
  running?: RunningWork[];
  /** If it keeps babies or people: makes one of them the one in view. */
  chooseSubject?: (id: string) => void;
}

export interface Part extends Switchable {
  /** The folder of its routes inside its section's. */
  route: string;
  /** Records that its section or another part keeps, and that its switch hides too. */
  alsoHides?: KeptRecords[];
}

/** A page in More that is reachable while any section that lists it is on. */
export interface SharedPage {
  route: string;
  title: () => string;
  icon: LucideIcon;
}

/** A section's one declaration. Its routes are in the folder named by its key. */
export interface Section extends Switchable {
  blurb: () => string;
  placement: 'tab' | 'more';
  parts: Part[];
  pages?: SharedPage[];
}

/** Every section, in the default order. */
export type Registry = readonly Section[];
