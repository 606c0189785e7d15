takeaway: Emotions depend on how we interpret events, and cognitive behavioural therapy treats those interpretations as predictions that can be tested.
keywords: [CBT, cognitive behavioural therapy, appraisal, emotions, negative thoughts, panic, reappraisal, worry, therapy]
steps:
  no-wave:
    title: She didn't wave back
    text: You wave to a friend across the street, and she walks on. What do you feel? It depends on a thought so quick that you may not notice having it. Your reading of what an event means for you is an **appraisal**. Try four of them.
    figure:
      alt: A friend walks away. Thinking that she has tired of you brings sadness, that she is rude brings anger, that you may have upset her brings anxiety, and that she did not see you leaves you calm.
      drawing:
        height: 186
        sliders:
          thought: { label: Reading, stages: [Loss, Offence, Threat, Harmless], value: 0 }
        let: { thoughts: [She has got tired of me., How dare she ignore me!, What if I have upset her?, She didn’t see me.], faces: [crying-face, angry-face, worried-face, slightly-smiling-face], feelings: [Sad, Angry, Anxious, Calm] }
        svg: |
          <path d="M150 70H176L230 182H116Z" fill=grey-mid opacity=0.5/><path d="M163 74L173 180" stroke=white dashed/>
          <g transform="translate(268 84)"><circle cx=3 r=9 fill=purple-mid/><path d="M1 17L-1 42" stroke=purple-mid sw=14/><path d="M0 44L12 60L14 80M-2 44L-7 62L-19 76M2 18L10 34L21 38M-1 18L-13 30L-15 42" fill=none stroke=purple-mid sw=6/></g>
          <circle cx=44 cy=64 r=6 color=blue/><circle cx=50 cy=80 r=3.5 color=blue/>
          <box x=116 y=30 w=216 h=44 rx=22 color=blue>{thoughts[thought]}</box>
          <icon name={faces[thought]} x=60 y=122 size=64/><text x=60 y=170 bold>{feelings[thought]}</text>
  themes:
    text: Each emotion has a typical theme. Sadness goes with loss, anxiety with an uncertain threat, anger with someone else's wrongdoing, and guilt with your own. Appraisal is not the whole story, since sleep, hormones and learnt alarms also shape feeling. But it is a part that you can examine.
  failed-test:
    match: Four people fail the same driving test. Match each thought to the likely emotion.
    answer:
      The examiner was out to get me: Anger
      My boss may sack me when she hears: Anxiety
      I wasted Dad's money by not practising: Guilt
      That's our summer trip gone: Sadness
    hint: Ask who is blamed, and whether the harm has happened or only might.
    why: One event yields four emotions. Knowing the thought predicts the feeling better than knowing the event does.
  spiral:
    text: An appraisal can create its own evidence. In David Clark's model of panic, a harmless flutter is read as a heart attack. The fear releases adrenaline, which makes the heart pound, which seems to confirm the thought. Set how much of each round's alarm feeds into the next.
    formula: a_{\text{next}} = 10 + g\,a
    symbols: { a: alarm, g: share fed back, "10": the original sensation }
    spoken: The next alarm equals ten plus g times the present alarm
    figure:
      alt: Alarm over ten rounds of a feedback loop. With a small share fed back, it levels off at a low value. With a share of one or more, it climbs without settling.
      caption: A toy model. Real panic peaks and passes within minutes.
      plot:
        height: 190
        sliders:
          gain: { label: Share fed back, min: 0, max: 1.2, step: 0.1, value: 0.3 }
        x: [0, 10, Times round the loop]
        y: [0, 100, Alarm]
        series:
          - { y: "abs(gain - 1) < 0.01 ? 10*(x + 1) : 10*(1 - gain^(x + 1))/(1 - gain)", color: red }
  settle:
    estimate: In a toy model of panic, each round's alarm is 10 plus a share g of the previous round's. At what level does alarm settle when g = 0.8?
    figure: spiral
    answer: 50
    unit: units
    hint: Find the level that reproduces itself on the next round.
    why: Solving a = 10 + 0.8a gives 50. With g = 0.5 it settles at only 20. The flutter is identical, and the interpretation makes the difference.
  therapy:
    text: "**Cognitive behavioural therapy**, or CBT, grew from the work of Aaron Beck and Albert Ellis. It treats a distressing thought as a hypothesis. You catch it, turn it into a definite prediction, and run an experiment. The aim is an accurate thought, which is not always a cheerful one."
  experiment:
    timeline: Lena dreads asking questions in class. Order the steps of her experiment.
    answer: { Notices the thought that she will look stupid: Monday, Predicts that at least three people will laugh: Tuesday, Asks a question and watches the room: Wednesday, Lowers her belief from 90% to 40%: Thursday }
    hint: It follows the same order as a scientific test.
    why: The prediction has to be fixed beforehand. Otherwise a vague fear can be made to fit whatever happens.
  balanced:
    tap: Tomás has passed five exams and just failed one. He thinks, "I fail at everything." Which replacement is in the spirit of CBT?
    answer: “I failed one of six, and can find out why”
    wrong:
      “I am brilliant, and will never fail at anything again”: That ignores the evidence as much as the first thought did.
      “Exams don't matter to me anyway”: They do matter to him, so he will not believe it.
      “I must stop thinking about it”: Pushing a thought away leaves it untested.
    hint: Which one would an impartial observer accept?
    why: It fits all the facts, including the unwelcome one. He may still be disappointed, but he has no grounds for despair.
  evidence:
    text: Hundreds of trials find that CBT helps with anxiety and depression, though not for everyone, and other therapies often do about as well. Related methods travel. In Zimbabwe, lay health workers teaching problem solving on clinic benches clearly reduced symptoms. When a threat is real, it is the situation that needs changing.
  control-group:
    gap: In an imaginary trial, symptom scores fall from 24 to 10 with therapy, and from 24 to 18 on a waiting list. The improvement that can be credited to being offered therapy is ___ points.
    answer: 8
    accept: [eight]
    hint: Some people improve with time alone.
    why: The therapy group improved by 14, but 6 would have come anyway. People seek help when they are at their worst, so a comparison group is essential.
