export interface ProjectSheetProps {
  projectId: string;
  onClose: () => void;
}
