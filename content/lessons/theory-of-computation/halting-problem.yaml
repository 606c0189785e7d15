takeaway: No program can correctly decide for every program whether it halts, because any candidate can be used to build a program that does the opposite of its prediction.
keywords: [halting problem, undecidable, infinite loop, Turing, diagonalisation, Rice's theorem, proof, bug checker]
steps:
  wait:
    title: Stuck, or just slow?
    icon: hourglass-not-done
    text: One five-state Turing machine runs for 47,176,870 steps on a blank tape, and then stops. Watch it for 47 million and you might well have given up. Running a program can confirm that it halts, but waiting never confirms that it won't. Could a tool tell by **reading the code**?
  timeout:
    tap: A checker runs any program for a trillion steps. It says "halts" if the program has stopped, and "loops" otherwise. Which of its answers can be wrong?
    answer: Only "loops"
    wrong:
      Only "halts": It says that only after watching the program stop.
      Both of them: One of its answers reports something that it actually saw.
      Neither: Some programs stop at step one trillion and one.
    hint: Which answer is an observation, and which a guess?
    why: Any fixed timeout misjudges slower programs. A true decider must always finish and always be right.
  contrary:
    text: Suppose that someone supplies `predict_halt(program, data)`, which always answers, and always correctly. Programs are just text, so one can be given its own source as data. We can then write this troublemaker. It asks what a program would do when fed itself, and does the **opposite**.
    figure:
      alt: The function defy_prediction takes a program. If predict_halt of that program on itself is true, it loops for ever. Otherwise it returns.
      code:
        language: python
        source: |
          def defy_prediction(program):
              if predict_halt(program, program):
                  while True:  # Never halts
                      pass
              else:
                  return  # Halts
  on-others:
    match: D(P) asks a supposed halting decider about program P run on its own source. D then loops if the answer is "halts", and halts otherwise. Match each P to the outcome.
    answer:
      P prints its input and stops: D runs for ever
      P counts upwards without end: D stops
      P is D itself: The decider's answer is wrong
    hint: Work out what the decider should say, and then reverse it.
    why: With D as input, the behaviour being predicted is the very run that is asking. "Halts" makes it loop, and "loops" makes it halt.
  diagonal:
    text: So no such decider exists, and halting is **undecidable**. This is Cantor's diagonal again. Tabulate what every program does on every program's source. The troublemaker differs from row n in column n, so it is on no row. Yet every program has a row.
    figure:
      alt: A table of programs P1 to P4 against inputs P1 to P4. Its diagonal reads halts, loops, halts, halts. The troublemaker's row beneath reads loops, halts, loops, loops.
      caption: Example entries.
      drawing:
        height: 196
        let: { outcomes: [1,1,0,1, 0,0,0,0, 1,1,1,1, 0,1,0,1], words: [loops, halts] }
        svg: |
          <repeat n=4><text x={92+i*62} y=12 color=muted>on P<sub>{i+1}</sub></text><text x=28 y={42+i*31} bold>P<sub>{i+1}</sub></text><rect x={64+i*62} y={29+i*31} w=56 h=26 rx=7 color=blue/><box x={92+i*62} y=178 w=56 h=26 rx=7 color=orange>{words[1-outcomes[i*5]]}</box></repeat>
          <repeat n=16><text x={92+(i%4)*62} y={42+floor(i/4)*31}>{words[outcomes[i]]}</text></repeat>
          <path d="M8 157H312" color=muted sw=1.5/><text x=28 y=178 color=orange bold>Defy</text>
  spread:
    gap: Program Q silently runs program P, and prints "hello" once P has finished. A perfect tool reports that Q never prints "hello". So P ___.
    answer: never halts
    wrong: [always halts, prints hello, halts quickly]
    hint: What is the only thing standing between Q and its last line?
    why: Q prints exactly when P halts. The tool would therefore solve the halting problem, so a perfect "hello" detector is impossible too.
  rice:
    text: The same wrapping trick shows that you cannot always decide whether a program ever outputs zero, or whether it computes the same function as another. **Rice's theorem** covers them all. Every property of the function that a program computes is undecidable, unless it holds for all programs or for none.
  decidable-one:
    tap: Which question can an algorithm answer correctly for every program and input?
    answer: Does it halt within a billion steps?
    wrong:
      Does it ever print a 7?: Make it print 7 just after some other program ends, and you would be deciding halting.
      Does it ever divide by zero?: Put a division by zero after any computation, and you would be deciding whether that halts.
      Does it run for ever?: Reversing this answer would decide halting.
    hint: For which one is it enough to run the program and wait?
    why: Simulate a billion steps and look. The difficulty of the others lies in the word "ever".
  in-practice:
    text: The theorem forbids one method that works for **all** programs. Many particular programs can be proved to halt, and real checking tools do so daily. They escape the contradiction by allowing themselves a third answer, "I don't know".
    icon: magnifying-glass-tilted-left
