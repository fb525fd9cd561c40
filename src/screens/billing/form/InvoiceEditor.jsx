import { can } from '@chicory/domain/permissions';
import {
  Card,
  DateField,
  FormScreen,
  SelectField,
} from '../../../components/common';
import useCan from '../../../hooks/useCan';
import choicesOf from '../../settings/choicesOf';
import LineList from './LineList';
import { LiveTotal, LiveTotals } from './LiveTotals';

export default function InvoiceEditor({
  title,
  clientName,
  isForVisit,
  form,
  sources,
  notice,
}) {
  const { members, services, taxRates } = sources;
  const canBillForOthers = useCan('scheduleOthers');
  const practitioners = members.filter(member => can(member, 'chart'));

  return (
    <FormScreen
      title={title}
      subtitle={clientName}
      form={form}
      submitLabel="Save invoice"
      footer={
        <>
          {notice}
          <LiveTotal taxRates={taxRates} />
        </>
      }
    >
      <LineList services={services} taxRates={taxRates} />
      <Card>
        {!isForVisit && (
          <>
            <SelectField
              name="memberId"
              label="Practitioner"
              hint="Their name and registration number go on the receipt."
              disabled={!canBillForOthers}
              options={choicesOf(
                practitioners,
                form.getValues('memberId'),
                'No practitioner',
              )}
            />
            <DateField name="serviceDate" label="Date of service" />
          </>
        )}
        <DateField name="dueDate" label="Due date" />
        <LiveTotals taxRates={taxRates} />
      </Card>
    </FormScreen>
  );
}
