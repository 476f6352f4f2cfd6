import Share from 'lucide-react-native/icons/share';
import { Button } from '@/components/ui/button';
import { useExport } from '../hooks/use-export.hook';
import { ExportStatus } from './export-status';

export function ExportButton(props: {
  label: string;
  look: 'filled' | 'outlined';
}) {
  const { state, saveBackup } = useExport();
  return (
    <ExportStatus state={state}>
      <Button icon={Share} onPress={saveBackup} {...props} />
    </ExportStatus>
  );
}
