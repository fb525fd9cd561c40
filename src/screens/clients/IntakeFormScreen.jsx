import {
  Button,
  Card,
  Column,
  QueryView,
  Screen,
  Text,
  toast,
} from '../../components/common';
import useMomentOf from '../../hooks/useMomentOf';
import {
  useGetIntakeFormQuery,
  useReviewIntakeFormMutation,
} from '../../store/intakeApi';
import IntakeAnswer from './IntakeAnswer';
import ReviewPill from './ReviewPill';

export default function IntakeFormScreen({ route }) {
  const { formId } = route.params;
  const momentOf = useMomentOf();
  const query = useGetIntakeFormQuery(formId);
  const [reviewIntakeForm] = useReviewIntakeFormMutation();
  const needsReview = query.data?.reviewedAt === null;

  async function markReviewed() {
    await reviewIntakeForm(formId).unwrap();
    toast.success('Marked as reviewed');
  }

  return (
    <Screen
      title="Intake form"
      footer={
        needsReview && (
          <Button label="Mark reviewed" needsNetwork onPress={markReviewed} />
        )
      }
    >
      <QueryView query={query}>
        {form => (
          <>
            <Card>
              <Column gap="xs">
                <Text variant="dialog">{form.title}</Text>
                <Text variant="strong">{form.clientName}</Text>
                <Text variant="supporting">
                  Submitted {momentOf(form.submittedAt)}
                </Text>
                {form.reviewedAt && (
                  <Text variant="supporting">
                    Reviewed by {form.reviewerName}, {momentOf(form.reviewedAt)}
                  </Text>
                )}
              </Column>
              <ReviewPill form={form} />
            </Card>
            <Card>
              {form.answers.map(({ question, answer }, index) => (
                <IntakeAnswer key={index} question={question} answer={answer} />
              ))}
              {form.answers.length === 0 && (
                <Text>This form has no questions.</Text>
              )}
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
