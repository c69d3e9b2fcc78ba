/** Remembers a pure function's answers. It forgets them all when it is full, so no input can make it grow. */
export function remembered<Answer, Question = string>(
  compute: (question: Question) => Answer,
  most = 50_000,
): (question: Question) => Answer {
  const answers = new Map<Question, Answer>();
  return (question) => {
    let answer = answers.get(question);
    if (answer === undefined) {
      if (answers.size >= most) answers.clear();
      answers.set(question, (answer = compute(question)));
    }
    return answer;
  };
}
