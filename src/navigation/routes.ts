import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** A route with a `projectId` needs that project to be open in the project store. */
export type RouteParameters = {
  Landing: undefined;
  /** Adds to the project `projectId`, or creates a project. */
  PhotoImport: { projectId: string } | undefined;
  ImportSummary: { projectId: string; unreadableCount: number };
  Timeline: { projectId: string };
  StopEditor: { projectId: string } & ({ stopId: string } | { insertIndex: number });
  Preview: { projectId: string };
  Export: { projectId: string };
  Menu: undefined;
  Guide: undefined;
  MapCredits: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Name
>;
