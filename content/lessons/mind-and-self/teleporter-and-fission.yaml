takeaway: A mind could in principle continue in two people though identity cannot, which led Parfit to argue that identity is not what matters in survival.
keywords: [teleporter, teleportation, Derek Parfit, fission, duplicate, copy, survival, personal identity, mind uploading]
steps:
  booth:
    title: The quick way to Mars
    icon: ringed-planet
    text: A booth records every atom of your body, and destroys it. On Mars, another builds a perfect match from new atoms. Someone steps out, remembering pressing the button, and says, "That was easy." Derek Parfit made the case famous. Is it travel, or death?
    reveal: If you are your **psychology**, it is travel. If you are your **body**, it is death.
  reviews:
    tap: A million people have used the teleporter, and all report that they survived. How much does that help to decide whether it is travel or death?
    answer: It gives no help in either direction
    wrong:
      It nearly proves that it is travel: A newly made copy would say just the same, and believe it.
      It helps a little, as a large sample: A million results that both theories predict favour neither.
    hint: What would each theory expect the person on Mars to say?
    why: The two sides agree on every observable fact. No experiment could separate them.
  branch:
    text: Suppose that you think it is travel. One day the signal is also picked up on Venus, and two people step out. Each is related to you exactly as the single traveller was. This is called **fission**. Change the number of receivers.
    figure:
      alt: A person in a booth on Earth sends a signal to no receiver, to one on Mars, or to two, on Mars and Venus. Everyone who steps out says "It's me!"
      drawing:
        height: 210
        sliders:
          receiverCount: { label: Working receivers, min: 0, max: 2, step: 1, value: 1 }
        let: { names: [Mars, Venus] }
        svg: |
          <rect x=18 y=62 w=56 h=76 rx=20 color=blue/><circle cx=46 cy=84 r=9 fill=none stroke=blue dashed sw=1.5/><path d="M32 130 q0 -34 14 -34 t14 34Z" fill=none stroke=blue dashed sw=1.5/><text x=46 y=152 bold>Earth</text><repeat n=2><g transform="translate(200 {6 + i*104})"><rect x=-28 w=56 h=76 rx=20 color="{i < receiverCount ? 'orange' : 'grey'}"/><text x=0 y=88 bold>{names[i]}</text><g if="i < receiverCount"><circle cy=22 r=9 fill=blue-mid/><path d="M-14 68 q0 -34 14 -34 t14 34Z" fill=blue-mid/><box x=74 y=26 color=blue>It’s me!</box></g></g><arrow if="i < receiverCount" from=80,{92 + i*16} to=166,{48 + i*100} color=purple dashed sw=3/></repeat>
  options:
    match: With two receivers working, who are you? Match each answer to its difficulty.
    figure: branch
    answer:
      I am both: They can meet and disagree, so they are two
      I am the one on Mars: The other has an equally good claim
      I am neither: A double success would count as death
    hint: Take each answer literally, and look for what is odd.
    why: Continuity can branch, but identity is one-to-one. So psychological continuity alone cannot be what identity is.
  no-branching:
    text: You might add a clause. You survive as long as **exactly one** later person is continuous with you. That removes the contradiction, but produces a very strange graph. Waking on Mars, you would have to telephone Venus to find out who you are.
    figure:
      alt: With no continuers you are dead, with one you are alive, and with two or three you are dead again.
      drawing:
        height: 150
        svg: |
          <text x=8 y=30 anchor=start bold color=green>You live</text><text x=8 y=90 anchor=start bold color=red>You die</text><path d="M70 30 H310 M70 90 H310" color=line sw=1/><path d="M96 90 L160 30 L224 90 H288" color=muted dashed/><repeat n=4><circle cx={96 + i*64} cy="{i == 1 ? 30 : 90}" r=9 fill="{i == 1 ? 'green-mid' : 'red-mid'}"/><text x={96 + i*64} y=116 bold>{i}</text></repeat><text x=192 y=138 color=muted>People who step out</text>
  backup:
    estimate: You survive only if exactly one copy is made. A receiver works 90% of the time. For safety, the company runs two independently. What is your chance of surviving now?
    answer: 18
    unit: '%'
    tolerance: 0.02
    hint: Either the first works and the second fails, or the other way round.
    why: 0.9 × 0.1 + 0.1 × 0.9 = 0.18. The chance that someone steps out has risen to 99%, yet the rule says that you should bribe a technician to smash the backup.
  parfit:
    text: Parfit thought that absurd. Your relation to each copy contains everything that you care about in ordinary survival. Your memories, loves and plans all go on. So **identity is not what matters**. Neither will be you, but that is about as good as surviving.
  what-matters:
    sort: On Parfit's view, what matters is how much of your psychology carries on. Order these futures.
    answer: ['Your body lives on, with its mind erased', A copy is made with half of your memories and traits, Two perfect copies are made]
    ends: [Least of what matters, Most]
    hint: Ignore the question of who is you.
    why: Unlike identity, this comes in degrees. It also fades within one life, which makes your distant future self a little like another person.
  overlap:
    icon: telephone-receiver
    text: A new scanner leaves you standing on Earth, but damages your heart, so that you will die within days. Your replica calls from Mars to comfort you. She will love your family and finish your book. Is that nearly as good as living?
    reveal: Parfit said **yes**. Many readers conclude that the old booth had been killing people all along.
  delay:
    gap: A critic of the teleporter says, "If I outlive the scan by a minute, the person on Mars is clearly just a copy. Destroying me a minute sooner cannot change ___."
    answer: who that person is
    wrong: [how long I live, how many people overlap]
    hint: Which of these concerns only what happens on Mars?
    why: Exactly the same events occur on Mars either way. The critic infers that teleporting is as bad as dying. Parfit infers that dying, with a replica, is less bad than we thought.
