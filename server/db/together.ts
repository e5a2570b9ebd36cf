import DataLoader from 'dataloader';

const LARGEST_BATCH = 200;

/**
 * Requests that arrive in one turn of the event loop share one statement, because under load round
 * trips cost more than the work. A lone request waits for nobody, and nothing is cached.
 */
export function together<Question, Answer>(
  answerAll: (questions: readonly Question[]) => Promise<Answer[]>,
  maxBatchSize = LARGEST_BATCH,
): (question: Question) => Promise<Answer> {
  const loader = new DataLoader(answerAll, {
    cache: false,
    maxBatchSize,
    batchScheduleFn: (dispatch) => setImmediate(dispatch),
  });
  return (question) => loader.load(question);
}
