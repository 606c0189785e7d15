takeaway: The doctrine of double effect separates harm that you use as a means from harm that you only foresee, which may explain why equal trades feel so different.
keywords: [trolley problem, double effect, footbridge, lever, intention, side effect, Philippa Foot, moral dilemma, killing]
steps:
  lever:
    title: Five or one?
    text: A runaway tram, or trolley, is about to kill five workers. You can pull a lever and send it down a side track, where it will kill one. The puzzle comes from Philippa Foot and Judith Jarvis Thomson. May you pull it?
    reveal: In surveys, **most people say yes**.
    figure:
      alt: A tram approaches a fork. Five people stand on the main line and one on a side track. A lever is beside the fork.
      drawing:
        height: 146
        svg: |
          <path d="M0 56 H320 M100 56 C160 56 150 120 220 120 H320" stroke=brown-mid sw=18 stroke-dasharray="3 8" stroke-linecap=butt fill=none/><path d="M0 51 H320 M0 61 H320 M104 51 C166 51 154 115 220 115 H320 M96 61 C154 61 146 125 220 125 H320" color=muted sw=1.5/><icon name=tram-car x=42 y=38 size=52/><path d="M96 122 L82 92" color=ink sw=3/><circle cx=82 cy=91 r=6 fill=red-mid/><path d="M84 128 a12 12 0 0 1 24 0Z" fill=grey-mid/><repeat n=6><g transform="translate({i == 5 ? 264 : 226 + i*19} {i == 5 ? 92 : 28})" fill="{i == 5 ? 'orange-mid' : 'blue-mid'}"><circle r=6/><path d="M-8 30 q0 -23 8 -23 t8 23Z"/></g></repeat>
  bridge:
    text: Now there is no side track. You are on a footbridge beside a stranger with a very heavy pack. If you push him off, his weight will stop the tram. He will die, and the five will live. This time **most people say no**.
    figure:
      alt: A tram approaches a footbridge over a single track, with five people beyond. Two people stand on the bridge, one with a large pack.
      drawing:
        height: 146
        svg: |
          <path d="M0 134 H320" color=muted sw=4/><path d="M98 132 V56 H206 V132 H190 V104 a38 36 0 0 0 -76 0 V132Z" fill=brown-mid/><icon name=tram-car x=42 y=108 size=52/><rect x=150 y=28 w=14 h=21 rx=4 fill=green-mid/><repeat n=7><g transform="translate({i > 4 ? 130 + (i-5)*38 : 226 + i*19} {i > 4 ? 26 : 102})" fill="{i == 6 ? 'orange-mid' : i == 5 ? 'grey-mid' : 'blue-mid'}"><circle r=6/><path d="M-8 30 q0 -23 8 -23 t8 23Z"/></g></repeat><text x=104 y=30 bold>You</text>
  same-sum:
    gap: Pulling a lever and pushing a man each kill one person to save five. A theory that counts only deaths must rate the push as ___ the pull.
    answer: just as good as
    wrong: [worse than, better than]
    hint: Compare the totals.
    why: Both save four lives overall. So either the common reaction is a mistake, or something besides the outcome matters.
  doctrine:
    text: One answer goes back to Thomas Aquinas. The **doctrine of double effect** says that you may sometimes cause harm as a foreseen **side effect** of doing enough good, but may not intend it as your **means**. To tell which it is, imagine that the victim escapes. Does your plan still work?
    figure:
      alt: With the lever, diverting the tram leads separately to saving five and to hitting one. On the bridge, the only route from pushing to saving five runs through hitting one.
      drawing:
        height: 176
        svg: |
          <box x=38 y=24 w=62 color=grey>Pull</box><arrow from=72,24 to=230,24 sw=3/><box x=274 y=24 w=84 color=blue>5 saved</box><arrow d="M44 44 Q56 70 116 70" dashed color=orange/><box x=156 y=70 w=72 color=orange>1 is hit</box><text x=200 y=70 anchor=start color=orange>side effect</text><path d="M6 102 H314" color=line sw=1/><box x=38 y=132 w=62 color=grey>Push</box><arrow from=72,132 to=116,132 sw=3/><box x=156 y=132 w=72 color=orange>1 is hit</box><arrow from=195,132 to=230,132 sw=3/><box x=274 y=132 w=84 color=blue>5 saved</box><text x=156 y=164 color=orange>means</text>
  bombers:
    tap: Two pilots will each kill 50 civilians. One bombs an arms factory beside their homes. The other bombs the homes to terrify the enemy. Whose mission fails if the civilians have all left unharmed?
    answer: Only the second pilot's
    wrong:
      Only the first pilot's: The factory is still destroyed, and he would be relieved.
      Both of the pilots' missions: The deaths did nothing to advance the first pilot's aim.
    hint: Whose plan has the deaths as a link in its chain?
    why: The second needs the deaths, so he intends them. The laws of war draw a similar line, while also forbidding excessive side effects.
  conditions:
    match: Match each act to the verdict of double effect.
    answer:
      Easing a dying patient's agony with a risky drug: Allowed, as a proportionate side effect
      Killing a patient to give five others her organs: Forbidden, as the harm is the means
      Speeding through a crowd to catch a film: Forbidden, as the good is too small
    hint: First ask whether the harm is needed. If not, ask whether the goal is worth it.
    why: The driver does not need to hit anyone, but "I did not intend it" is not enough. The good must also be in proportion.
  loop:
    text: Thomson then added a twist. Let the side track **loop back** to the main line, just before the five. The one worker is heavy enough to stop the tram. You have pulled the lever. Try removing him, with and without the loop.
    figure:
      alt: With a plain side track, the diverted tram misses the five whether or not the one worker is there. With a loop, it stops if he is there, and otherwise rejoins the main line and reaches the five.
      drawing:
        height: 146
        sliders:
          layout: { label: Side track, stages: [Plain, Loop] }
          absent: { label: The one worker, stages: [Is there, Escapes] }
        readouts: { The five: "{layout == 1 and absent == 1 ? 'are hit' : 'are saved'}" }
        let: { tails: ['M160 120 H320', 'M160 120 C210 120 180 56 222 56'] }
        svg: |
          <path d="M0 56 H320 M70 56 C116 56 96 120 146 120 H160" color=line sw=12/><path d={tails[layout]} color=line sw=12/><path d="M60 56 H70 C116 56 96 120 146 120 H160" color=red sw=3/><path if="absent == 1" d={tails[layout]} color=red sw=3/><icon name=tram-car x=34 y=38 size=52/><repeat n=6><g if="i < 5 or absent == 0" transform="translate({i == 5 ? 160 : 230 + i*19} {i == 5 ? 94 : 30})" fill="{i == 5 ? 'orange-mid' : 'blue-mid'}"><circle r=6/><path d="M-8 30 q0 -23 8 -23 t8 23Z"/></g></repeat>
  loop-role:
    gap: Choose the loop, and let the one worker escape. The result shows that, on the loop, his being hit is ___.
    figure: loop
    answer: your means
    wrong: [only a side effect, unforeseeable]
    hint: Does pulling the lever achieve anything without him?
    why: You divert the tram only because it will hit him. By the escape test, the loop belongs with the footbridge.
  trouble:
    tap: On a looped track, a worker's body is needed to stop the diverted tram. Many people who refuse to push a man would still pull this lever. What does that suggest?
    answer: Double effect does not fully explain their reactions
    wrong:
      They count nothing but the number of deaths: Then they would push the man as well.
      They never accept using a person as a means: On the loop they are doing exactly that.
    hint: Does the doctrine treat these two cases alike? Do these people?
    why: Experiments suggest that using your own muscles on someone also matters to us. Whether it should matter is another question, and it remains open.
  blame-order:
    sort: Each gardener's spray kills a neighbour's bees. Order them by how closely the harm is tied to their intention.
    answer: [Had no idea that it could harm bees, 'Knew that it would, but only wanted the weeds gone', Sprayed so that the dead bees would drive him away]
    ends: [Least, Most]
    hint: Unforeseen, foreseen or needed?
    why: An accident, a side effect and a means. The bees are equally dead, yet we judge three different people.
