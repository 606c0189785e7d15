takeaway: New Criticism argues from a poem's words alone, showing how they hold opposed meanings together in a way that no paraphrase can.
keywords: [New Criticism, close reading, paradox, John Donne, compasses, intentional fallacy, Cleanth Brooks, ambiguity, paraphrase]
steps:
  summary:
    title: What does a summary lose?
    icon: magnifying-glass-tilted-left
    text: |-
      In John Donne's "A Valediction: Forbidding Mourning", a traveller tells his love not to grieve:

      *Our two souls therefore, which are one,*
      *Though I must go, endure not yet*
      *A breach, but an expansion*

      Is that just "We'll stay close"?
    reveal: The summary is sensible. The poem says that **two is one**, and that parting is growing.
  school:
    text: For the **New Critics**, who dominated American teaching from the 1940s to the 1960s, that contradiction is the poem. Cleanth Brooks called poetry the language of **paradox**, and treating a summary as the meaning "the heresy of paraphrase". Their **close reading** finds a tension, then shows how image and form hold it together.
  true-paradox:
    tap: A paradox seems to contradict itself, yet proves true in some sense. Which of these phrases by Donne is one?
    answer: '"Death, thou shalt die"'
    wrong:
      '"Busy old fool, unruly sun"': Insulting the sun is personification. Nothing in it contradicts itself.
      '"Like gold to airy thinness beat"': This is a simile, and gold really can be beaten that thin.
    hint: Look for a thing that is made to undergo itself.
    why: Death cannot die. Yet if the dead wake to eternal life, death will cease to exist. The contradiction forces you to find the sense that resolves it.
  compass:
    text: |-
      Donne's image for being two and one is a drawing instrument:

      *If they be two, they are two so*
      *As stiff twin compasses are two;*
      *Thy soul, the fixed foot, makes no show*
      *To move, but doth, if the other do.*

      Send the traveller away, and watch the leg that stays.
    figure:
      alt: A pair of compasses stands on paper. As one foot moves outwards, the other stays on its spot while its leg tilts after it.
      drawing:
        height: 216
        sliders:
          distance: { label: His journey, min: 1, max: 10, step: 1, value: 1 }
        let: { radius: 6 + distance*14, hingeX: 160 + radius/2, hingeY: 166 - sqrt(140^2 - (radius/2)^2) }
        svg: |
          <rect x=2 y=126 w=316 h=86 rx=8 fill=surface/><ellipse cx=160 cy=166 rx={radius} ry={radius*0.22} fill=none stroke=muted dashed sw=1.5/><circle cx=160 cy=166 r=3 fill=ink/><path d="M160 166 L{hingeX - 8} {hingeY} h10Z" fill=teal-mid stroke=teal-mid/><path d="M{160 + radius} 166 L{hingeX + 8} {hingeY} h-10Z" fill=orange-mid stroke=orange-mid/><path d="M{hingeX} {hingeY} v-20" stroke=grey-mid sw=5/><circle cx={hingeX} cy={hingeY} r=10 fill=yellow-mid/><circle cx={hingeX} cy={hingeY} r=3 fill=black opacity=0.5/><text x={144 + radius/4} y=92 anchor=end bold color=teal>She stays</text><text x={178 + radius*0.7} y=84 anchor=start bold color=orange>He</text>
  leaning:
    gap: Open the compasses. The paradox that she "makes no show to move, but doth" is exactly true, because her leg ___ while its point stays put.
    figure: { from: compass, alt: "A pair of compasses with two equal, stiff legs joined at a hinge. A slider moves his foot outwards while hers stays on its spot." }
    answer: leans after his
    wrong: [grows longer, tilts away from his, remains upright]
    hint: Compare its angle at the two ends of the slider.
    why: Donne says that it "leans and hearkens after it". She is both constant and moved, and the image shows how one thing can be both.
  ambiguity:
    icon: link
    text: |-
      The tension can live inside one word. In a sonnet, Donne begs God:

      *Take me to you, imprison me, for I,*
      *Except you enthrall me, never shall be free*

      "Enthrall" could mean both to enslave and to captivate. A close reader does not choose. Both senses are needed for captivity to be freedom.
  double-words:
    match: '"Thy firmness makes my circle just, / And makes me end where I begun." Match each word to the two senses that it holds together.'
    answer:
      Firmness: Stiff metal and faithful love
      Circle: A drawn figure and a journey home
      Just: Geometrically exact and morally right
    hint: Each word must work for the instrument and for the lovers.
    why: Every term does double duty, so the image and the argument close together. New Critics prized such unity above all.
  fallacies:
    text: An early biographer says that Donne wrote the poem for his wife before a trip to France. W. K. Wimsatt and Monroe Beardsley ruled such evidence out. Judging by the author's private plan is the **intentional fallacy**. Judging by your own emotions is the **affective fallacy**. Only the words are public.
    figure:
      alt: A poem stands like an urn under a glass dome. Arrows from the author's plan and the reader's feelings stop at the glass.
      drawing:
        height: 168
        svg: |
          <path d="M106 144 V62 a54 54 0 0 1 108 0 V144Z" color=blue/><rect x=96 y=142 w=128 h=22 rx=4 fill=brown-mid/><text x=160 y=153 bold color=black>The poem</text><icon name=amphora x=160 y=96 size=86/><icon name=fountain-pen x=38 y=56 size=34/><text x=42 y=116>Author’s<br/>plan</text><arrow from=22,86 to=98,86 color=red dashed/><icon name=crying-face x=282 y=56 size=34/><text x=278 y=116>Reader’s<br/>feelings</text><arrow from=298,86 to=222,86 color=red dashed/>
  objections:
    match: How would a New Critic label each of these remarks?
    answer:
      The poet's diary proves that it is about her divorce.: Intentional fallacy
      It is a great poem, because it gave me chills.: Affective fallacy
      All that it says is that life is short.: Heresy of paraphrase
      '"Cleave" here means both to split and to cling.': Close reading
    hint: Ask where each speaker is looking for the meaning.
    why: Only the last points to something that any reader could check on the page, with a dictionary.
  limit:
    tap: Which objection strikes at New Criticism's own method, and not just at a careless use of it?
    answer: A critic who assumes unity will read any flaw as a paradox
    wrong:
      It lets readers say whatever a poem makes them feel: That is just what the affective fallacy forbids.
      It depends too heavily on the lives of the poets: It sets biography aside on principle.
    hint: Could the method ever report that a poem simply contradicts itself?
    why: The method tends to find what it values, and favours short, dense lyrics like Donne's. Later theories kept its close attention, but lifted the glass to let readers and history in.
