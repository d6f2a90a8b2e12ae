export type OverviewRepository = object;
