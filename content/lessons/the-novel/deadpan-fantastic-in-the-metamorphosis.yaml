takeaway: Kafka reports one impossible event in a calm, practical voice, which turns our astonishment towards the ordinary life around it.
keywords: [Kafka, Metamorphosis, Gregor Samsa, insect, deadpan, fantastic, Kafkaesque, magical realism, tone]
steps:
  waking:
    title: His first worry
    text: '"When Gregor Samsa woke one morning from uneasy dreams, he found himself changed in his bed into a monstrous vermin." So begins Franz Kafka''s story of 1915. Gregor looks at his many thin legs. What soon alarms him most?'
    reveal: "**He has missed the five o'clock train.** What will the boss say?"
    figure:
      alt: A huge brown insect lies on its back in an ordinary bed. An alarm clock on the chest shows half past six, and rain falls outside.
      caption: Our sketch. Kafka asked his publisher not to picture the insect at all.
      drawing:
        height: 168
        svg: |
          <rect w=320 h=168 fill=#D8D3C2/><rect y=146 w=320 h=22 fill=#8F7A5C/><rect x=160 y=12 w=52 h=50 fill=#A9B7C2 stroke=#F4EFE2 sw=4/><path d="M186 12 V62 M172 22 l-3 8 M200 26 l-3 8 M176 44 l-3 8 M204 46 l-3 8" stroke=#F4EFE2 sw=1.5/><path d="M20 156 V70 M216 156 V96 M20 134 H216" stroke=#5A3D28 sw=7/><rect x=24 y=116 w=188 h=15 fill=#F4EFE2/><rect x=26 y=104 w=40 h=14 rx=7 fill=white/>
          <ellipse cx=116 cy=100 rx=56 ry=22 fill=#7A4A26/><repeat n=3><path d="M{80 + i*15} {90 - i*4} l{-8 + i*3} -18 l10 -12 M{86 + i*15} {90 - i*4} l8 -14 l-3 -12" stroke=#3B281B sw=2 fill=none/></repeat><circle cx=58 cy=99 r=10 fill=#3B281B/><path d="M54 92 q-4 -22 -18 -26 M58 90 q2 -24 -8 -34" stroke=#3B281B sw=1.5 fill=none/><path d="M66 128 Q100 112 118 76 Q176 70 210 116 V128Z" fill=#8496A8/>
          <rect x=240 y=96 w=66 h=60 fill=#6B4423/><path d="M240 116 h66 M240 136 h66" stroke=black opacity=0.3/><circle cx=262 cy=60 r=6 fill=#C99A2B/><circle cx=284 cy=60 r=6 fill=#C99A2B/><circle cx=273 cy=77 r=17 fill=white stroke=#C99A2B sw=3/><path d="M273 77 v13 M273 77 l-2.4 9" stroke=black sw=1.6/>
  dial:
    text: This is **deadpan**, a flat tone that refuses to match the event. The size of an event and the size of the reaction are separate choices. Keep the insect, and turn the reaction down.
    figure:
      alt: A chart of reaction against event. An impossible event with a huge reaction is horror, with a moderate, curious one science fiction, and with almost none Kafka. An ordinary event with a huge reaction is melodrama, and with a small one realism.
      caption: A rough map. Only the last line is based on Kafka.
      drawing:
        height: 232
        sliders:
          reaction: { label: Reaction, stages: [Screaming, Curious, Barely any] }
        let: { genres: [Horror, Science fiction, Kafka], lines: ['“No! Dear God, what have I become?”', '“Some mutation, surely. Could it be reversed?”', '“The next train goes at seven.”'] }
        svg: |
          <arrow from=30,160 to=30,6 color=muted sw=1.5/><arrow from=30,160 to=314,160 color=muted sw=1.5/><text x=14 y=84 rotate=-90 size=12 color=muted>Reaction</text><text x=96 y=174 size=12 color=muted>Ordinary event</text><text x=244 y=174 size=12 color=muted>Impossible event</text><box x=96 y=28 w=104 color=grey>Melodrama</box><box x=96 y=132 w=104 color=grey>Realism</box><repeat n=3><box x=244 y={28 + i*52} w=120 color="{i == reaction ? 'orange' : 'grey'}">{genres[i]}</box></repeat><text x=160 y=208 w=304 bold color=orange>{lines[reaction]}</text>
  neighbour:
    gap: Turn the reaction right down. Kafka's event belongs with horror, but his tone belongs with ___.
    figure: dial
    answer: realism
    wrong: [melodrama, science fiction]
    hint: What else lies at the same height on the chart?
    why: He describes a giant insect as another writer would describe a head cold. The strangeness lies in the mismatch between event and tone.
  continue:
    tap: '"On Tuesday, Mrs Okafor found that she had turned to glass." Which next sentence is most like Kafka?'
    answer: It would be awkward, with the auditors coming.
    wrong:
      She shrieked until the windows shook in their frames.: The reaction matches the event, as in horror.
      The witch's curse had come true at last.: An explanation moves us into a fairy tale.
      Then she woke up.: That cancels the event. Kafka says early on, "It was no dream."
    hint: Accept the impossible, and worry about something small.
    why: She treats it as a problem with her schedule. At once we wonder what kind of life makes auditors more frightening than this.
  redirect:
    icon: briefcase
    text: Since nobody asks why it happened, your unspent amazement goes elsewhere. Gregor has not been ill once in five years. He is working off his parents' debt. When he is a couple of hours late, the chief clerk comes to the flat in person. The job begins to look like the monstrous thing.
  literal:
    match: One way to read the story is as a figure of speech come true, since Gregor was already treated like vermin. Match each feeling to its deadpan story.
    answer:
      Nobody notices me: A clerk turns transparent and is marked absent
      I carry my whole family: A girl takes the stairs, as her relatives overload the lift
      I am stuck in this job: A cashier puts down roots and is watered on Fridays
    hint: Take each phrase literally, then add a practical detail.
    why: The word "like" has been removed, and the consequences are followed patiently. Kafka never confirms a meaning, so illness and family shame fit too.
  logic:
    icon: red-apple
    text: After its one impossibility, the story obeys ordinary rules. Gregor must turn a key with his jaws. His family are horrified, but as people are by a disgrace, and they never ask how it is possible. With his wages gone, they take jobs and lodgers. His sister Grete feeds him, at first tenderly.
  decline:
    timeline: The family's patience wears out as realistically as in any long illness. Order Grete's actions.
    answer:
      She lays out many foods to learn what he likes: First days
      She clears his furniture so that he can crawl: After some weeks
      She shoves in any scraps with her foot: After some months
      She says that they must get rid of "it": Last evening
    hint: Follow care as it turns into management, then neglect.
    why: Each step is small and understandable. Many readers think that the title's real metamorphosis is hers.
  ending:
    icon: tram
    text: Gregor dies, and the cleaner disposes of him. The family take a tram into the sunshine and agree that their prospects are rather good. The narrator's voice does not flicker. Gabriel García Márquez said that reading this story showed him how he might write.
  why-flat:
    tap: After Gregor's death, Kafka calmly describes his family's pleasant outing, with no word of blame. What does that restraint do?
    answer: It leaves the reader to supply the grief for him
    wrong:
      It proves that the author approves of the family's conduct: A narrator's silence is not an author's approval.
      It reveals that the change was only imagined: Nothing takes the event back.
    hint: Where does a feeling go if nobody in the story will have it?
    why: Deadpan hands the missing reaction to you. At the start it was astonishment, and at the end it is grief.
