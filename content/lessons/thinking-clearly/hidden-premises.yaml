takeaway: Most arguments lean on a premise that nobody says aloud, and putting it into words often exposes the weakest part.
keywords: [hidden premise, assumption, unstated, argument, advertising, natural, ought, critical thinking]
steps:
  advert:
    title: What did the advert not say?
    icon: herb
    text: |-
      "This remedy is completely natural, so it is safe." Suppose that it really is natural. Is anything else being slipped past you?
    reveal: '**"Whatever is natural is safe."** The advert needs you to believe that. But if it said so aloud, you might think of snake venom.'
  bridge:
    text: A claim that an argument needs but does not state is a **hidden premise**. To find it, notice what the reason mentions and what the conclusion mentions. Then write the sentence that would carry you from one to the other.
    figure:
      alt: A gorge lies between the reason "It is natural" and the conclusion "It is safe". The bridge across it reads "Whatever is natural is safe", and it breaks under a poisonous toadstool.
      drawing:
        height: 178
        sliders:
          s: { label: The argument, stages: [As spoken, Spelt out, Tested], value: 0 }
        svg: |
          <rect x=80 y=158 w=160 h=16 fill=blue-mid opacity=0.6/>
          <path d="M4 86H100L94 112L100 136L90 174H4Z" fill=blue-soft stroke=blue sw=1.5/><path d="M316 86H220L227 116L221 140L230 174H316Z" fill=orange-soft stroke=orange sw=1.5/>
          <text x=49 y=126><b>Reason</b><br/>It is natural</text><text x=270 y=126><b>Conclusion</b><br/>It is safe</text>
          <text if="s == 0" x=160 y=88 size=26 bold color=muted>?</text>
          <text if="s > 0" x=160 y=16 bold color=purple>Whatever is natural is safe</text>
          <rect if="s == 1" x=88 y=78 w=144 h=8 rx=2 fill=purple-mid/>
          <g if="s == 2"><path d="M92 78L150 122M228 78L170 122" color=purple-mid sw=8/><icon name=mushroom x=160 y=92 size=42/></g>
          <icon name=person-walking x="{s == 1 ? 170 : 58}" y="{s == 1 ? 56 : 64}" size=46 flip/>
  find-the-plank:
    tap: '"Ines grew up in Brazil, so she must love football." Which hidden premise would get you from the reason to the conclusion?'
    answer: Everyone raised in Brazil loves football
    wrong:
      Everyone who loves football grew up in Brazil: That bridge runs the wrong way. It leaves room for Brazilians who hate the game.
      Some people in Brazil love football: True, but too short to reach. Ines might not be one of them.
    hint: Try adding each one. Is there still a way for the conclusion to be false?
    why: Only a claim about everyone raised there supports "must". Once it is spoken, you can see that it is a stereotype, and false.
  harmless:
    text: Leaving things out is not cheating. "Take a coat, it's snowing" assumes that snow is cold and that you would rather be warm, and nobody wants that spelt out. The point of uncovering a premise is to **check** it. Many pass easily.
    icon: coat
  four-reasons:
    match: Four people argue that a certain restaurant is good. Match each reason to the premise hiding behind it.
    answer:
      There is always a queue: Crowds are good judges
      A meal costs a day's pay: You get what you pay for
      It opened in 1890: Bad businesses do not last
      A film star eats there: Fame brings good taste
    hint: For each reason, ask "So what?" and supply the general belief that answers.
    why: The conclusion is the same, but each speaker trusts a different bridge. Some will bear more weight than others.
  is-and-should:
    title: Where did "should" come from?
    text: David Hume noticed in 1740 that writers often slide from what **is** so to what **ought** to be done. When you see that step, look for a hidden premise about what matters. Two people can agree on every fact, and still part company there.
    figure:
      alt: From the shared fact that a new road saves time but fells a forest, the premise that time matters more leads to building it, and the premise that the forest matters more leads to not building it.
      flow:
        nodes:
          fact: The road saves time but fells a forest | agreed fact @blue
          time: Time matters more | unspoken @purple
          trees: The forest matters more | unspoken @purple
          build: We should build it @orange
          stop: We should not @orange
        edges: |
          fact ..> time: plus
          time -> build
          fact ..> trees: plus
          trees -> stop
        direction: down
  uniforms:
    gap: '"Uniforms make pupils look alike, so schools should have them." This assumes that looking alike is ___.'
    answer: desirable
    wrong: [common, unavoidable, caused by uniforms]
    hint: The conclusion says "should". What kind of premise does that call for?
    why: An opponent could begin from the very same fact and conclude "so schools should ban them". The real dispute is whether looking alike is good.
  rebuild:
    sort: '"Omar has sand in his shoes, so he skipped school." Order the steps that this remark jumps across, so that each leads to the next.'
    answer: [There is sand in his shoes, He has been on the beach today, He was far from school during lessons, He skipped school]
    ends: [Reason, Conclusion]
    hint: Begin with what can be seen, and add one assumption at a time.
    why: Laid out like this, each step can be questioned. The sand might come from the long-jump pit, or the beach visit might have been at dawn.
  best-question:
    tap: '"Our new phone has more megapixels, so it takes better photos." Which reply goes for the hidden premise?'
    answer: Do more megapixels always make a photo better?
    wrong:
      Does it really have more megapixels?: That is a fair question, but it challenges the premise that was stated.
      Does anyone need better photos?: That accepts the conclusion, and asks whether it matters.
    hint: Which question could sink the argument even if the stated fact is true?
    why: The stated fact is probably correct, because it is easy to check. The doubtful link between megapixels and quality is left for you to supply.
