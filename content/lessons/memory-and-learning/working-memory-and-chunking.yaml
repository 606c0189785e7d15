takeaway: You can hold only about four things in mind at once, but knowledge lets you pack much more into each of them.
keywords: [working memory, short-term memory, chunking, phone number, digit span, chess, expert, overload]
steps:
  twelve-letters:
    title: Twelve letters
    text: Read these letters once, look away, and say them back. Then move the slider and try again.
    reveal: The letters and their order are **exactly the same**. But now they are four things instead of twelve.
    figure:
      alt: The twelve letters U, S, B, D, N, A, G, P, S, P, D, F can be regrouped as USB, DNA, GPS and PDF.
      drawing:
        height: 90
        sliders:
          s: { label: Spacing, stages: [Even, Regrouped], value: 0 }
        let: { letters: [U, S, B, D, N, A, G, P, S, P, D, F] }
        svg: |
          <repeat n=4><rect if="s == 1" x={10+i*78} y=20 w=66 h=50 rx=10 color=teal/></repeat>
          <repeat n=12><text x={17+i*26-s*(i%3-1)*9} y=45 size=22 mono>{letters[i]}</text></repeat>
  chunks:
    text: The space where you hold what you are thinking about is **working memory**. It is tiny, with room for roughly four things when you cannot rehearse them. But a "thing" is any pattern that you already know, called a **chunk**. A letter, a word or a whole proverb can each be one.
    icon: brain
  how-many-chunks:
    sort: Each of these has twelve letters. Order them by how much room they take in an English speaker's working memory.
    answer: [REFRIGERATOR, PENCIL MONKEY, CAT JAM BUS LEG, XQJ VKZ WFH MRB]
    ends: [Least room, Most room]
    hint: Count familiar units, not letters.
    why: They make one, two, four and about twelve chunks. Only the last is too much to hold.
  chess:
    text: In a classic study, chess players saw a board for five seconds, and then rebuilt it from memory. With a position from a real game, a master placed about 16 pieces correctly, and a beginner about 4. Look at these pieces through each one's eyes.
    figure:
      alt: Ten pieces on part of a chessboard. A beginner sees ten separate items. A master sees two groups, a sheltered king and a chain of pawns.
      drawing:
        height: 188
        sliders:
          s: { label: Seen by, stages: [A beginner, A master], value: 0 }
        let: { files: [5, 6, 5, 6, 7, 0, 1, 2, 3, 4], ranks: [0, 0, 1, 1, 1, 1, 1, 2, 3, 4] }
        readouts: { To remember: "{s == 0 ? '10 pieces' : 'a pawn chain and a sheltered king'}" }
        svg: |
          <repeat n=40><rect x={16+i%8*36} y={4+floor(i/8)*36} w=36 h=36 fill="{(i+floor(i/8))%2 == 0 ? '#B58863' : '#EBD5AE'}"/></repeat>
          <repeat n=10><g transform="translate({34+files[i]*36} {166-ranks[i]*36})" fill=white stroke=black sw=1.2>
            <path if="i == 0" d="M-10 13v-4l3 -2V-5l-2 -2v-6h4v3h3v-3h4v3h3v-3h4v6l-2 2V7l3 2v4Z"/>
            <path if="i == 1" d="M-9 13V7C-18 -4 -8 -9 -2 -5V-9h-3v-3h3v-3h4v3h3v3h-3v4C8 -9 18 -4 9 7v6Z"/>
            <g if="i > 1"><path d="M-9 13q0 -5 5 -7l2 -9h4l2 9q5 2 5 7Z"/><circle cy=-6 r=5/></g>
          </g></repeat>
          <repeat n=10><circle if="s == 0" cx={34+files[i]*36} cy={166-ranks[i]*36} r=17 fill=none stroke=#1F5FCC sw=2.5/></repeat>
          <path if="s == 1" d="M197 112H303V183H197ZM17 148V112H46L154 5H196V44L92 148Z" fill=#1F5FCC fill-opacity=0.15 stroke=#1F5FCC sw=3/>
  random-board:
    tap: A chess master rebuilds real positions far better than a beginner does. What happens if the pieces are scattered at random instead?
    figure: chess
    answer: Most of the master's advantage vanishes
    wrong:
      The master stays just as far ahead: That would need a bigger working memory. Masters have bigger chunks instead.
      The beginner improves greatly: Scattering the pieces gives the beginner nothing new to work with.
    hint: What was the master using that the beginner was not?
    why: A random board holds few familiar patterns, so the master too must remember piece by piece. In experiments, only a small edge remains.
  dates:
    gap: The code 149219692020 has twelve digits. Someone who sees it as a row of famous years needs to hold only ___ chunks.
    answer: 3
    accept: [three]
    hint: Cut it into groups of four digits.
    why: 1492, 1969 and 2020 fit comfortably. What you know already decides how much you can take in.
  runner:
    title: From 7 digits to 79
    text: With silent rehearsal, most people can repeat about seven digits. One American student practised for over 200 hours, and reached 79. He was a keen runner, and learnt to hear digits as race times. To him, 3492 was 3 minutes 49.2 seconds, a superb mile.
    icon: person-running
  letters-instead:
    tap: A student raises his memory for digits from 7 to 79, by hearing them as running times. Then he is tested on random letters. About how many can he repeat?
    answer: Six
    wrong:
      Forty: That supposes that the practice stretched his memory in general. Letters make no race times.
      Eighty: His skill lay in knowing running times, which is no use for letters.
    hint: Did the space grow, or only the packing?
    why: Tested on letters during his training, he fell back to about six. His working memory was the same size as ever.
  overload:
    match: Each person's working memory is overloaded. Match them to the help that fits.
    answer:
      A child sounds out letters and loses the sentence: Practise until whole words are familiar
      A visitor is told nine turnings in a row: Give only the next two or three
      A shopper loses track of 47 × 86: Jot down the partial results
    hint: You can make the chunks bigger, send fewer at once, or store some outside your head.
    why: None of these enlarges working memory. Each cuts the number of separate things that it has to hold at one time.
