const MAX_REMEMBERED = 50_000;

/** Remembers a pure function's answers. It forgets them all when it is full, so keywords cannot make it grow. */
export function remembered<Answer>(compute: (text: string) => Answer): (text: string) => Answer {
  const answers = new Map<string, Answer>();
  return (text) => {
    let answer = answers.get(text);
    if (answer === undefined) {
      if (answers.size >= MAX_REMEMBERED) answers.clear();
      answers.set(text, (answer = compute(text)));
    }
    return answer;
  };
}
