/** The templates whose labels come off. Only contacts are matched against former ones. */
export interface KnownTemplates {
  current: readonly string[];
  former: readonly string[];
}
