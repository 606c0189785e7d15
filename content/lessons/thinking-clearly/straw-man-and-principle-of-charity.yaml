takeaway: Defeating a distorted version of a view shows nothing, so answer the strongest version that its holder would accept as their own.
keywords: [straw man, charity, steel man, debate, disagreement, fair, misquote, exaggeration, fallacy]
steps:
  homework:
    title: An easy win
    icon: speaking-head
    text: Sofia says, "Young children should get less homework." Tom replies, "So you think children should never have to learn anything? That would be a disaster!" He is right that it would. Has he won?
    reveal: "**Only against someone who is not there.** Sofia's real claim has not been touched."
  dummy:
    text: Swapping a view for a flimsier one, and then attacking that, is called a **straw man**. It often happens by small steps, and without any wish to cheat. Stretch Sofia's words, and see how easy they become to knock over.
    figure:
      alt: Sofia says "Less homework for young children". A straw dummy beside her is given the same claim, then "No homework for young children", "No homework for anyone" and "No learning for anyone". It leans further each time, while she stays standing.
      drawing:
        height: 196
        sliders:
          s: { label: Tom's version, stages: [Faithful, First stretch, Second stretch, Third stretch], value: 0 }
        let: { claims: [Less homework for young children, No homework for young children, No homework for anyone, No learning for anyone] }
        svg: |
          <rect x=4 y=184 w=312 h=8 rx=4 fill=green-soft/>
          <box x=76 y=30 w=140 h=48 color=blue>Less homework for young children</box>
          <path d="M70 146L68 182M82 146L84 182" color=grey sw=8/><path d="M76 116V140" color=blue-mid sw=24/><path d="M64 112L54 142M88 112L98 142" color=blue-mid sw=7/><icon name=woman x=76 y=86 size=38/>
          <box x=236 y=30 w=140 h=48 color=orange>{claims[s]}</box>
          <g transform="translate(200 184) rotate({s*21})">
            <path d="M0 0V-84M-36 -66H36" color=brown-mid sw=5/>
            <path d="M-30 -66l-13 -7m13 7l-14 1m14 -1l-12 8M30 -66l13 -7m-13 7l14 1m-14 -1l12 8M-9 -32l-5 14M-4 -32l-2 15M4 -32l2 15M9 -32l5 14" color=yellow-mid sw=2.5/>
            <path d="M-31 -73H31v14H13l2 29H-15l2 -29H-31Z" fill=orange-mid/><rect x=1 y=-50 w=8 h=8 fill=black opacity=0.25/>
            <circle cy=-87 r=13 fill=#E8CFA0/><path d="M-7 -90l4 4m0 -4l-4 4M3 -90l4 4m0 -4l-4 4M-4 -80h8" color=black sw=1/><path d="M-20 -95H20L10 -100L6 -111H-6L-10 -100Z" fill=yellow-mid/>
          </g>
  first-slip:
    tap: Step through Tom's versions of Sofia's claim. At which point does he first stop answering her?
    figure: dummy
    answer: When "less" becomes "no"
    wrong:
      When "young children" becomes "anyone": That is a distortion too, but he had already changed her claim.
      When "homework" becomes "learning": That is the wildest step, but the quieter ones came first.
    hint: Find the first version to which she could say, "I never said that."
    why: Wanting less of something is not wanting none. Small stretches are the dangerous ones, because nobody notices them.
  stretch:
    sort: Order these claims by how easy they are to prove wrong.
    answer: [Some cyclists jump red lights, Most cyclists jump red lights, Every cyclist jumps some red lights, Every cyclist jumps every red light]
    ends: [Hardest to refute, Easiest to refute]
    hint: How much would you have to observe to defeat each one?
    why: One cyclist stopping once defeats the last claim. That is why a straw man so often turns "some" into "all" and "sometimes" into "always".
  charity:
    title: Do the opposite
    text: The **principle of charity** says that when words can be taken in several ways, you should pick the most reasonable one that fits. This is more than good manners. If you beat a view at its best, you have learnt that it is wrong. If you cannot, you have learnt something too.
    icon: handshake
  nobody-reads:
    tap: A friend sighs, "Nobody writes letters any more." Which is the charitable reading?
    answer: Far fewer people write letters than before
    wrong:
      Not one person on Earth writes letters: Those are the literal words, but no sensible speaker would mean that.
      Postage has become too expensive: That may be reasonable, but it is not what was said. Charity must still fit the words.
    hint: Look for something that is both sensible and recognisably your friend's point.
    why: Replying "My aunt does!" would defeat the wording and miss the thought. The real claim is about a decline.
  opponent-first:
    text: Philosophers in classical India built this into their books. They would first set out the opponent's case, the *purvapaksha*, often at length, and only then reply. Some lost schools of thought are known today mainly through their rivals' reports. A good test is whether your opponent would say, "Yes, that is what I mean."
    icon: scroll
  fair-debate:
    timeline: Tom tries again, determined to answer Sofia's real view. Put the conversation in order.
    answer:
      Sofia gives her view and her reasons: 0 min
      Tom sums it up in his own words: 2 min
      She corrects one detail of his summary: 3 min
      He objects to the corrected version: 4 min
    hint: The objection should wait until both agree on what the target is.
    why: Saying a view back catches misunderstandings while they are still cheap. Tom's objection now lands on something that Sofia really believes.
  fair-or-not:
    gap: Ali says, "The town should close one street to cars on Sundays." A reply that disagrees without making a straw man is "But ___."
    answer: that street is our bus route
    wrong: [we cannot ban all cars, people must drive on Mondays, you just hate drivers]
    hint: Which reply is about the plan that he actually proposed?
    why: Being fair does not mean agreeing. The bus route is a problem for his real plan. The others attack a bigger plan, a different day or Ali himself.
  toolkit:
    match: Each remark has a different weak point. Match it to the question that exposes it.
    answer:
      You want a cat? So you want to live in a zoo!: Is that what I said?
      Either we get a dog or we stay lonely: Are those the only options?
      Dogs are best, since no pet is as good: Is that not the same claim again?
      Sick cats sleep. This cat sleeps, so it is sick: Could something else explain it?
    hint: Look for a distortion, a short menu, a circle and a rule run backwards.
    why: They are a straw man, a false dilemma, a circle and affirming the consequent. In a real conversation, the plain question works better than the name.
