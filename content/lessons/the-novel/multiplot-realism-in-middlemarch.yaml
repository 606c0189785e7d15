takeaway: By weaving several plots together, Middlemarch shows that everyone is the centre of one story and a minor character in many others.
keywords: [Middlemarch, George Eliot, realism, multiplot, subplot, web, Victorian novel, sympathy, Dorothea]
steps:
  interruption:
    title: A narrator interrupts herself
    icon: spider-web
    text: Young Dorothea has married a dry old scholar, Casaubon, and we have been pitying her for chapters. Then Chapter 29 of George Eliot's *Middlemarch* begins, "One morning, some weeks after her arrival at Lowick, Dorothea". How does the sentence go on?
    reveal: '"**But why always Dorothea?**" And we are taken inside her frightened husband.'
  candle:
    text: Eliot explains her method with a piece of physics. Polished steel is scratched in all directions. Hold a candle to it, and the scratches "seem to arrange themselves in a fine series of concentric circles round that little sun". Only those at the right angle catch the light. Move the candle.
    figure:
      alt: A dark mirror is covered in random scratches. Wherever the flame is placed, the scratches that shine form rings around it.
      drawing:
        height: 210
        sliders:
          position: { label: Candle, min: 0, max: 8, step: 1, value: 2 }
        let: { flameX: 60 + position*25 }
        svg: |
          <rect w=320 h=210 rx=10 fill=#22252E/><g stroke=#FFE6A8 sw=1.2><repeat n=420><path d="M{noise(i)*320 - 11*cos(i)} {noise(i+500)*210 - 11*sin(i)} l{22*cos(i)} {22*sin(i)}" fill=none opacity="{abs(cos(i - atan2(noise(i+500)*210 - 105, noise(i)*320 - flameX))) < 0.33 ? 0.95 : 0.1}"/></repeat></g><icon name=candle x={flameX} y=116 size=38/>
  parable:
    match: Move the candle, and read the mirror as Eliot's parable of self-centredness. Match each part to its meaning.
    figure: candle
    answer:
      The scratches: Events, going every way
      The candle: One person's ego
      The rings: The sense that it is all about me
      Moving the candle: Switching to another character
    hint: Which things stay fixed, and which depend on where the light is?
    why: A novel with one hero leaves the candle still, so the rings look real. A novel with several plots keeps moving it.
  web:
    text: So the book, finished in 1872, has several centres. Her subject, she says, is human lives and "how they were woven and interwoven". The threads are ordinary ones, such as marriage, jobs and debts. Explaining lives by such everyday causes is the heart of **realism**.
    figure:
      alt: A network. Casaubon is married to Dorothea, and Lydgate is his doctor. Lydgate is married to Rosamond and borrows from Bulstrode. Rosamond is Bulstrode's niece and Fred's sister. Fred loves Mary.
      caption: A few of the threads.
      drawing:
        height: 224
        svg: |
          <path d="M50 22 V108 H180 V22 L274 108 H180 M274 108 V198 H140" color=muted/>
          <g bold><box x=50 y=22 color=purple>Dorothea</box><box x=50 y=108 color=purple>Casaubon</box><box x=172 y=108 color=blue>Lydgate</box><box x=180 y=22 color=orange>Bulstrode</box><box x=271 y=108 color=blue>Rosamond</box><box x=274 y=198 color=green>Fred</box><box x=140 y=198 color=green>Mary</box></g>
          <g size=12 color=muted halo><text x=50 y=65>married</text><text x=114 y=132>doctor</text><text x=180 y=65>loan</text><text x=232 y=65>niece</text><text x=218 y=134>married</text><text x=274 y=158>brother</text><text x=208 y=188>loves</text></g>
  links:
    estimate: Using only the threads drawn, how many links make up the shortest path from Dorothea to Mary?
    figure: web
    answer: 5
    unit: links
    tolerance: 0
    hint: Count lines, not people, and avoid detours.
    why: The path runs through Casaubon, Lydgate, Rosamond and Fred. A doctor enters every kind of house, which makes him a useful hinge between plots.
  tremor:
    timeline: A pull on one thread is felt along the others. Order this chain of causes in the life of Dr Lydgate.
    answer:
      He marries a woman with expensive tastes: First
      In debt, he takes a loan from the banker: Second
      The banker is disgraced, and the loan looks like a bribe: Third
      Shunned, he gives up his research and leaves: Last
    hint: Each step supplies the reason for the next.
    why: No villain sets out to ruin him. He is caught by small choices and by a crisis in somebody else's plot.
  parallels:
    icon: balance-scale
    text: Plots connect by **likeness** as well as by cause. Dorothea longs to do great work, and marries a man whom she mistakes for a genius. Lydgate longs to do great work, and marries a woman whom he mistakes for a docile ornament. Each story is a comparison case for the other.
  compare:
    tap: Dorothea is barred from any profession, while Lydgate has training and a career. Both idealists marry an illusion and fall short. What can the pair show that her story alone could not?
    answer: Opportunity alone is not enough
    wrong:
      Being a woman made no difference to her life: He at least gets to attempt his work. The pairing shows that difference too.
      The two of them fail through pure bad luck: The same kind of mistake, made twice, suggests a cause.
    hint: Treat it as an experiment. What is varied, and what stays the same?
    why: Her story alone might blame everything on her exclusion. His shows that self-deception and a town's petty pressures can do the job as well.
  move-candle:
    gap: A novel follows a pianist whose landlady keeps spoiling her practice. To do as Eliot does, the next chapter should show ___.
    answer: the landlady's own troubles
    wrong: [the pianist's childhood, the pianist's revenge, an even ruder neighbour]
    hint: Who has so far been only an obstacle in someone else's rings?
    why: Eliot wants us to find that the other person has "an equivalent centre of self". The structure of the book trains that habit.
