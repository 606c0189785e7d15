takeaway: Feminist criticism asks who has the authority to define a woman's experience, and reads for the second story beneath the one that she is allowed to tell.
keywords: [feminist criticism, The Yellow Wallpaper, Charlotte Perkins Gilman, gender, patriarchy, rest cure, palimpsest, madwoman, women writers]
steps:
  nursery:
    title: What kind of room is this?
    text: A new mother is taken to a country house to rest her nerves. Her husband John, a doctor, chooses their room. It was once a nursery, she supposes, "for the windows are barred for little children, and there are rings and things in the walls". The bed seems to be nailed down.
    reveal: She says nursery. The details say **cell**.
    figure:
      alt: An attic room with torn yellow wallpaper, a barred window, iron rings in the wall and a heavy bed fixed to the floor.
      drawing:
        height: 156
        svg: |
          <rect w=320 h=156 fill=#D9BF4F/><repeat n=11><path d="M{10 + i*30} 0 q14 16 0 32 t0 32 t0 32 t0 32" stroke=#B0922E fill=none/></repeat><path d="M150 62 l20 -8 l14 14 l22 -4 l-6 26 l-44 4Z" fill=#E9E2CE/><rect y=126 w=320 h=30 fill=#7A5A3C/><path d="M0 0 H50 L0 40Z M320 0 H270 L320 40Z" fill=#8F7A3A/><rect x=42 y=34 w=64 h=62 fill=#BFDDF0 stroke=#F4EFE2 sw=4/><repeat n=5><path d="M{52 + i*11} 34 V96" stroke=#2B2B30 sw=3/></repeat><repeat n=2><circle cx={214 + i*40} cy=42 r=8 fill=none stroke=#2B2B30 sw=3/><circle cx={214 + i*40} cy=33 r=3 fill=#2B2B30/></repeat><rect x=150 y=102 w=140 h=18 fill=#F4EFE2/><path d="M148 142 V92 M292 142 V76 M148 122 H292" stroke=#3B281B sw=7/><path d="M136 145 h24 M280 145 h24" stroke=#B9BFCB sw=5/>
  authority:
    text: Charlotte Perkins Gilman's story of 1892 was long read as a horror tale. In the 1970s, **feminist critics** reread it as an analysis of power. John is loving, and he is both husband and physician. He decides whether she is ill, what she needs and whether she may write. He says that she may not.
  bind:
    tap: In "The Yellow Wallpaper", if the narrator agrees with her doctor husband, his treatment continues. If she protests, he takes it as a symptom, and the treatment continues. What has she lost?
    answer: Her standing as a witness to her own life
    wrong:
      Her husband's affection and concern for her: He is full of both. The trap needs no villain.
      Her ability to tell what would help her: She thinks that work and company would, and the story bears her out.
    hint: Is there anything that she could say that would count?
    why: The fault lies in a structure that makes his word knowledge and hers a symptom. Feminists call such a structure patriarchy.
  palimpsest:
    icon: scroll
    text: So her secret diary speaks twice. "John laughs at me, of course, but one expects that in marriage." Sandra Gilbert and Susan Gubar called such writing a **palimpsest**, after a manuscript with an older text showing through. An acceptable surface covers a story that cannot be told openly.
  under-text:
    match: Match each dutiful remark, paraphrased from the diary, to the story beneath it.
    answer:
      He is so careful that he plans my every hour: I am under constant control
      He calls me his little goose: I am treated as a child
      I get unreasonably angry, which must be my nerves: I have cause for rage, and may not own it
    hint: Keep the fact in each remark, and drop the excuse.
    why: She reports the evidence in his vocabulary. The reader is left to draw the conclusion that she cannot afford.
  paper:
    text: Forbidden to work, she reads the only text left, the wallpaper. It has a sprawling outer pattern, and a dim shape behind that. "At night in any kind of light," she writes, "it becomes bars!" Let the daylight go.
    figure:
      alt: By day, yellow wallpaper has curling stripes. As night comes they straighten into bars, and a woman appears behind them, gripping two.
      drawing:
        height: 196
        sliders:
          dusk: { label: Nightfall, min: 0, max: 10, step: 1, value: 0 }
        svg: |
          <rect w=320 h=196 fill={rgb(222 - dusk*8, 196 - dusk*6, 84 + dusk*2)}/><g opacity={0.04 + dusk*0.075}><circle cx=160 cy=58 r=19 fill=#2E2A22/><circle cx=172 cy=38 r=9 fill=#2E2A22/><path d="M142 82 h36 l-4 42 l34 72 h-96 l34 -72Z" fill=#2E2A22/><path d="M144 88 L118 108 L100 78 M176 88 L202 108 L220 78" stroke=#2E2A22 sw=10 fill=none/></g><repeat n=8><path d="M{20 + i*40} -2 q{40 - dusk*4} 25 0 50 t0 50 t0 50 t0 50" stroke={rgb(176 - dusk*11, 140 - dusk*8, 40)} sw={3 + dusk*0.4} fill=none/><repeat n=4 as=j><circle cx={20 + i*40} cy={23 + j*50} r=6 fill=#C4772B opacity={0.7 - dusk*0.07}/></repeat></repeat>
  model:
    gap: Bring on the night. The paper has a decorative surface with a prisoner behind it. In that respect it is a picture of ___.
    figure: paper
    answer: her own diary
    wrong: ["John's medical books", 'the garden', 'her baby']
    hint: What else in the story has two layers?
    why: She can see in a double what she cannot say of herself. The story contains a lesson in how to read it.
  identify:
    timeline: The narrator of "The Yellow Wallpaper" draws steadily closer to the figure in the paper. Order her views.
    answer:
      The pattern is merely ugly: On arrival
      There is some dim shape behind it: After two weeks
      It is a woman, and I must help her out: Later in the summer
      I have come out of the paper myself: The last day
    hint: Go from object, to other person, to self.
    why: '"I''ve got out at last," she tells John, "so you can''t put me back!" He faints, and she crawls round the room over his body.'
  debate:
    icon: balance-scale
    text: Is that a victory? She has silenced the doctor, but she is on all fours in a locked room. Later feminists warned against romanticising madness. They also asked which women the story speaks for. Enforced idleness was an affliction of the well-off, and two other women are minding her house and baby.
  widen:
    tap: Which question extends a feminist reading by asking how gender combines with class?
    answer: Could the family's nursemaid ever be prescribed a rest?
    wrong:
      Is John a kind man or a cruel one at heart?: That returns to individual character, and leaves structures aside.
      Does the narrator stand for all women everywhere?: That assumes the very sameness that is in question.
    hint: Look for a difference between women.
    why: One woman is thought too delicate to work while another is thought fit for nothing else. Studying such crossings is called intersectional analysis.
