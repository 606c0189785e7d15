takeaway: Only a score on examples kept out of training shows whether a model has learnt a pattern or merely memorised answers.
keywords: [training set, test set, accuracy, memorising, exam, data leak, generalise, benchmark, cheating]
steps:
  perfect-score:
    title: A perfect score in five minutes
    icon: hundred-points
    text: Here is a model that tells cats from dogs. It stores every training photo with its label. Shown a stored photo, it looks up the answer. Otherwise it tosses a coin. On its training photos it scores 100%. Is it any good?
    reveal: It is **useless**. On new photos it gets about half right.
  lock-some-away:
    text: We want a model to **generalise**, which means to cope with cases that it has never met. So before training, shuffle the examples and lock some away. The model learns from the **training set**. Only when it is finished does it face the **test set**.
    figure:
      alt: Twenty photos of cats and dogs. Sixteen form the training set, and four are locked away as the test set.
      drawing:
        height: 214
        svg: |
          <rect x=6 y=26 w=196 h=182 rx=10 color=blue/><rect x=240 y=26 w=70 h=182 rx=10 color=orange/>
          <text x=104 y=13 bold color=blue>Training set: 80%</text><text x=272 y=13 bold color=orange>Test: 20%</text>
          <repeat n=20>
            <g transform="translate({i < 16 ? 38 + (i%4)*44 : 275} {52 + (i < 16 ? floor(i/4) : i - 16)*43})"><rect x=-19 y=-19 w=38 h=38 rx=5 fill=card/><icon name="{(i*i + floor(i/3))%2 == 0 ? 'cat-face' : 'dog-face'}" x=0 y=0 size=29/></g>
          </repeat>
          <path d="M221 28 V96 M221 138 V208" dashed color=muted/><icon name=locked x=221 y=116 size=28/>
  honest-score:
    estimate: A model has 500 labelled photos. It trains on 400 and gets all of those right. Of the others, it gets 72 right. What accuracy should its makers expect on new photos?
    answer: 72
    unit: '%'
    tolerance: 0.02
    hint: Count only the photos that it could not have memorised.
    why: The test set holds 500 − 400 = 100 photos, and it got 72 of them right. Mixing in the training photos would give a flattering 94%.
  pick-a-model:
    sort: Order these three models by how well you expect them to work in real use.
    figure:
      alt: Model A scores 100% in training and 58% in the test. B scores 88% and 85%. C scores 73% and 72%.
      caption: Example scores.
      bar:
        unit: '%'
        series: [Training set, Test set]
        bars: [[Model A, 100, 58], [Model B, 88, 85], [Model C, 73, 72]]
    answer: [Model A, Model C, Model B]
    ends: [Worst, Best]
    hint: Real use is made of cases that the model has not seen.
    why: Only the test scores count, and they are 58%, 72% and 85%. Model A's wide gap between training and test is the mark of memorising.
  leak:
    title: When the exam leaks
    text: Big collections are full of duplicates, so copies of test photos can slip into training unnoticed. That is a **leak**. Here the useless memoriser sits a test of 20 photos. Leak a few and watch it turn into a genius.
    figure:
      alt: Twenty test photos. The memoriser gets every leaked photo right and half of the rest, so its score climbs from 50% to 100%.
      caption: Its coin tosses are shown as exactly half right.
      drawing:
        height: 196
        sliders:
          leakCount: { label: Photos leaked, max: 20, step: 2, value: 4 }
        readouts: { Test score: '{50 + leakCount*2.5}%', On new photos: 50% }
        svg: |
          <rect x=62 y=178 w=13 h=13 rx=3 color=purple/><text x=81 y=185 anchor=start>Leaked</text><rect x=172 y=178 w=13 h=13 rx=3 fill=surface stroke=line/><text x=191 y=185 anchor=start>Unseen</text>
          <repeat n=20>
            <g transform="translate({6 + (i%5)*63} {4 + floor(i/5)*42})">
              <rect w=57 h=36 rx=6 fill="{i < leakCount ? 'purple-soft' : 'surface'}" stroke="{i < leakCount ? 'purple' : 'line'}" sw=1.5/>
              <icon name="{floor(i/2)%2 == 0 ? 'cat-face' : 'dog-face'}" x=18 y=18 size=25/>
              <path if="i < leakCount or i%2 == 0" d="M36 19 l5 5 l9 -12" color=green sw=3/><path if="i >= leakCount and i%2 == 1" d="M37 12 l12 12 m0 -12 l-12 12" color=red sw=3/>
            </g>
          </repeat>
  how-big-a-leak:
    gap: This memoriser is advertised as "85% accurate". That score needs ___ of its 20 test photos to have leaked.
    figure: leak
    answer: 14
    accept: [fourteen]
    hint: Raise the leak until the test score matches the advertisement.
    why: It looks up 14 answers and guesses 3 of the other 6, making 17 out of 20. Its real ability has not moved from 50%.
  spot-the-leak:
    tap: A hospital has ten very similar X-rays of each patient. Its model must work on future patients. How should it make the test set?
    answer: Set aside every X-ray of some patients
    wrong:
      Set aside two X-rays from every patient: Eight near copies of each test picture would stay in training.
      Shuffle all the X-rays and set aside a fifth: Shuffling scatters each patient across both sets, so recognising the person would be enough.
      Reuse the clearest training X-rays: The model has already seen their answers.
    hint: The test should be new in the same way that real use will be.
    why: Future patients will be strangers, so the test patients must be strangers too. Otherwise the model can score well by recognising someone's ribs.
  chatbot-exams:
    icon: graduation-cap
    text: Chatbots train on huge parts of the internet, where old exam papers sit beside their answers. So when you read that an AI has passed an exam, ask whether it could have seen the questions. The cleanest test is one **written after the training ended**.
  fair-exam:
    timeline: A lab wants an exam that did not even exist while its chatbot was learning. Order its year.
    answer:
      Collect text from the internet: January
      Finish training on that text: April
      Have teachers write the questions: May
      Mark the chatbot's answers: June
    hint: The questions must arrive too late to be learnt.
    why: Questions written in May cannot be hiding in a model finished in April. A good score then has to come from something more general than remembering that paper.
