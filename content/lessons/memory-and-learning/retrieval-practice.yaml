takeaway: Pulling something out of memory strengthens it more than reading it again, even though rereading feels more effective.
keywords: [retrieval practice, testing effect, self-test, flashcards, rereading, revision, quiz, active recall, exam]
steps:
  seven-minutes:
    title: Read it again, or shut the book?
    icon: closed-book
    text: Students read a short passage about sea otters or the Sun. Then they either read it again, or wrote down all that they could recall, without being shown the answers. Which would you choose before an exam?
    reveal: Most students favour rereading. Whether they are right depends on **when the exam is**.
  crossover:
    text: These are the results of that experiment, by Henry Roediger and Jeffrey Karpicke in 2006. Both methods took the same time. Move the final test later.
    figure:
      alt: After 5 minutes, rereading gave 81% and recalling 75%. After 2 days, rereading gave 54% and recalling 68%. After a week, rereading gave 42% and recalling 56%.
      caption: Share of the passage's ideas remembered.
      drawing:
        height: 132
        sliders:
          s: { label: Final test after, stages: [5 minutes, 2 days, 1 week], value: 0 }
        let: { scores: [81, 54, 42, 75, 68, 56] }
        svg: |
          <icon name=open-book x=28 y=40 size=38/><icon name=memo x=28 y=104 size=38/>
          <text x=58 y=14 anchor=start bold>Read, then reread</text><text x=58 y=78 anchor=start bold>Read, then recall</text>
          <repeat n=2><rect x=58 y={26+i*64} w=250 h=32 rx=6 fill=line/><rect x=58 y={26+i*64} w={scores[i*3+s]*2.5} h=32 rx=6 fill="{i == 0 ? 'blue-mid' : 'orange-mid'}"/><text x={34+scores[i*3+s]*2.5} y={42+i*64} bold size=15 color=black>{scores[i*3+s]}%</text></repeat>
  points-lost:
    estimate: In this experiment, the score after recalling fell by 19 points between the first test and the last. By how many points did the score after rereading fall?
    figure: crossover
    answer: 39
    unit: points
    tolerance: 0.03
    hint: Read the upper bar at both ends of the slider.
    why: It fell from 81 to 42, which is 39 points. Rereading started slightly ahead, and then lost about twice as much.
  path:
    text: Remembering is not like opening a file, which leaves the file unchanged. It is more like crossing a meadow. Each time that you find your own way from question to answer, the path gets clearer. Rereading is like being dropped at the far side. Making the crossing on purpose is **retrieval practice**.
    figure:
      alt: Two meadows lie between a question and its answer. With rereading, a helicopter flies over and the path stays faint. With recalling, a walker treads a wide, clear path.
      drawing:
        height: 196
        svg: |
          <repeat n=2 as=j><g transform="translate(0 {j*98})">
            <rect x=4 y=36 w=312 h=56 rx=10 fill=green-soft/><repeat n=26><path d="M{58+i*8} {50+noise(i)*38}l-3 -7m3 7v-9m0 9l3 -7" color=green-mid sw=1.2/></repeat>
            <path d="M44 66Q110 84 160 68T276 66" color=#C9A15E sw={1.5+j*11}/>
            <circle cx=30 cy=64 r=18 color=blue/><text x=30 y=64 bold size=18>?</text><circle cx=290 cy=64 r=18 color=orange/><icon name=light-bulb x=290 y=64 size=24/>
          </g></repeat>
          <text x=6 y=14 anchor=start bold>Rereading</text><text x=6 y=118 anchor=start bold>Recalling</text>
          <arrow d="M48 46Q160 -6 272 46" color=muted dashed sw=1.5/><icon name=helicopter x=168 y=19 size=34 flip/><icon name=person-walking x=168 y=144 size=46 flip/>
  how-much-retrieval:
    sort: You are learning that the capital of Mongolia is Ulaanbaatar. Order these by how much of the work your memory must do.
    answer: [Read the sentence again, Pick the name from a list of four, "Complete the name from \"Ul…\"", Write the name with no clue]
    ends: [Least, Most]
    hint: How much of the answer is in front of you each time?
    why: The less that the page supplies, the more you retrieve. Harder retrieval tends to give more lasting memory, so long as you succeed or check afterwards.
  illusion:
    title: Why it feels wrong
    text: On a second reading, everything looks familiar, and that ease feels like knowing. Recalling feels slow and shows up your gaps. In a second experiment, the students who had only reread were the **most confident** about the test a week later, and they did the worst.
    icon: smiling-face-with-sunglasses
  blank-in-exam:
    tap: Jamal says, "I knew it all when I looked through my notes, but in the exam I went blank." What is the likeliest trouble?
    answer: He had practised recognising, not recalling
    wrong:
      He had not read through his notes enough times: More reading would raise the feeling of knowing, without ever testing it.
      He had worn the memories out: Using a memory strengthens it.
    hint: What was in front of him at home, but not in the exam?
    why: With the notes open, he never had to find an answer himself. Closing them would have revealed the gaps while there was still time.
  flashcard:
    timeline: Checking your answer makes retrieval better still, because it corrects mistakes. Put the best use of one flashcard in order.
    answer:
      Read the question: 0 s
      Search your memory: 2 s
      Commit to an answer: 8 s
      Turn the card over: 10 s
      Retry it if you missed: 300 s
    hint: The benefit is lost if you see the back too soon.
    why: The effort has to come before the answer is shown. Flipping the card straight away turns a test back into rereading. The times are only an example.
  upgrade:
    gap: Drawing a diagram of the heart becomes retrieval practice when you do it ___.
    answer: with the book shut
    wrong: [in several colours, by careful tracing, twice from the page]
    hint: Where must the information come from?
    why: Almost any activity can be retrieval, including sketching, explaining to a friend or answering this question. What counts is that it comes out of your own head.
