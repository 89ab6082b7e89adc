import type { Position } from 'geojson';
import type { Category, ProducerKind } from '../../domain/catalogue/kinds';
import type { SourceId } from '../../domain/catalogue/sources';
import type { Hours } from '../../domain/near_me/hours';
import type { RegionNode } from './regions/regionTree';
import type { Report } from './report';

export interface Point {
  lat: number;
  lng: number;
}

/** Enough to find a row again in its file. */
export interface RowOrigin {
  source: SourceId;
  ref: string;
  name: string;
}

export interface DrinkRow extends RowOrigin {
  aliases?: string[];
  category: Category;
  style?: string;
  grapes?: string[];
  abv?: number;
  region?: string;
}

/** One producer at one place, as its source tells it. Importers leave the cleaning to `cleanRow`. */
export interface ProducerRow extends RowOrigin {
  /** What stays the same about the row from one import to the next. Ids are made from it. */
  key: string;
  kind: ProducerKind;
  aliases?: string[];
  /** A branch's own name, where `name` is its company's. */
  venueName?: string;
  /** A name or a code. Absent: the position decides. */
  country?: string;
  /** A name or a GeoNames admin1 code. */
  state?: string;
  /** A region's name or key. */
  region?: string;
  town?: string;
  address?: string;
  position?: Point;
  approximate?: boolean;
  /** Has no premises to visit. */
  noVenue?: boolean;
  /** May be long closed, so it is kept only if another row knows the same producer. */
  unconfirmed?: boolean;
  website?: string;
  phone?: string;
  /** OpenStreetMap syntax. */
  hoursText?: string;
  description?: string;
  drinks?: DrinkRow[];
  /** Absent: the source's year. */
  updatedAt?: number;
}

export interface CleanRow extends ProducerRow {
  country: string;
  aliases: string[];
  drinks: DrinkRow[];
  updatedAt: number;
  /** Such as `US.CA`. */
  stateCode?: string;
  /** The source named no town, so `town` is the nearest one. */
  townInferred?: boolean;
  hours?: Hours;
}

/** `home` is the smallest region that the row is known to lie in. */
export interface PlacedRow extends CleanRow {
  home: RegionNode;
  drinks: (DrinkRow & { home?: RegionNode })[];
}

export interface RegionRow extends RowOrigin {
  key: string;
  country: string;
  aliases?: string[];
  /** Keys or names, best first. The first that exists is taken. */
  parents?: string[];
  /** The names of all the regions that it lies in, wholly or in part. */
  within?: string[];
  state?: string;
  /** The region is the state itself. */
  wholeState?: boolean;
  category?: Category;
  description?: string;
  grapes?: string[];
  featured?: boolean;
  centre?: Point;
  towns?: string[];
  counties?: string[];
  outline?: Position[][];
  updatedAt?: number;
}

export interface Imported {
  producers?: ProducerRow[];
  regions?: RegionRow[];
}

/** Reads the source in `folder`, and reports each row that it does not hand on. */
export type Importer = (folder: string, report: Report) => Imported;

export type Progress = (step: string) => void;
