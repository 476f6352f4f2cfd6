import { SupplementForm } from '../components/supplement-form';
import { IntakeLog } from '../components/intake-log';
import { listSupplements } from '../intake.repository';
import { supplementsPart } from '../nutrition.section';

export function SupplementsScreen() {
  return (
    <IntakeLog
      part={supplementsPart}
      type="SupplementLog"
      texts="nutrition.supplements"
      list={listSupplements}
      describe={({ name, dose }) => ({ title: name, detail: dose })}
      Form={SupplementForm}
    />
  );
}
