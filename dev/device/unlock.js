export default function createUnlock() {
  const prompts = [];
  const nextAnswers = [];
  let usualAnswer = 'passed';
  let hasScreenLock = true;

  return {
    hasScreenLock: async () => hasScreenLock,
    async prompt(reason) {
      prompts.push(reason);
      return nextAnswers.shift() ?? usualAnswer;
    },

    prompts,
    answerNext(answer) {
      nextAnswers.push(answer);
    },
    answerAll(answer) {
      usualAnswer = answer;
    },
    setScreenLock(isSet) {
      hasScreenLock = isSet;
    },
  };
}
