takeaway: In conceptual art the work is an idea or instruction, which can be carried out many times, by anyone, or only in the mind.
keywords: [conceptual art, Sol LeWitt, Yoko Ono, instructions, wall drawing, idea, certificate, banana]
steps:
  painted-over:
    title: The museum paints it out
    icon: scroll
    text: A museum buys a wall drawing by Sol LeWitt. Other people draw it, and when the show ends it is covered with white paint. The museum says that it still owns the work. What does it have?
    reveal: A certificate with **instructions**. In **conceptual art**, which emerged in the 1960s, the idea is the work.
  run-it:
    text: Here is an instruction in his spirit. *Mark some points anywhere on a wall. Join every point to every other with a straight line.* It is one short thought, yet you cannot foresee the result. Choose the number of points, and hand it to different drafters.
    figure:
      alt: Points on a wall, each joined to all the others. One slider adds points, and another changes the drafter, who places them differently.
      drawing:
        height: 190
        sliders:
          pointCount: { label: Points, min: 3, max: 12, step: 1, value: 9 }
          drafter: { label: Drafter, stages: [Amara, Ben, Chiyo], value: 0 }
        svg: |
          <rect x=0 y=0 w=320 h=190 fill=#f0eee8/>
          <repeat n=12 as=start><repeat n=12 as=end><path if="start < end and end < pointCount" d="M{160+(70+80*noise(start+drafter*20))*cosd(start*137.5+drafter*70)} {95+(45+43*noise(start+drafter*20+7))*sind(start*137.5+drafter*70)}L{160+(70+80*noise(end+drafter*20))*cosd(end*137.5+drafter*70)} {95+(45+43*noise(end+drafter*20+7))*sind(end*137.5+drafter*70)}" stroke=#2c54a8 sw=0.9/></repeat></repeat>
  line-count:
    estimate: An instruction says to join each of 10 points to every other. How many lines must the drafter draw?
    answer: 45
    unit: lines
    tolerance: 0
    hint: Each point meets nine others, but that counts every line twice.
    why: 10 × 9 ÷ 2 = 45. One real LeWitt uses fifty points, so a few words produce 1,225 lines.
  genuine:
    tap: Three drafters follow the same instruction correctly, each with the owner's permission. In LeWitt's terms, which wall shows the real work?
    figure: run-it
    answer: All three of them
    wrong:
      Whichever was drawn first: The first performance of a song is no more the song than the tenth.
      The best-looking one: The instruction says nothing about looking good.
      None, unless he drew it: He deliberately left the drawing to others.
    hint: Think of three pianists with one score.
    why: The instruction works like a musical score, and each wall is a performance. We already accept in music that the author need not be the maker.
  in-the-head:
    text: Some instructions need no wall. Yoko Ono's book *Grapefruit*, of 1964, asks readers to do things such as listen to the Earth turning. Joseph Kosuth showed a chair, a photograph of it and a dictionary definition, leaving you to wonder which best presents a chair.
    figure:
      alt: A framed picture of a ladder, a real ladder and a panel with a definition of the word ladder, side by side.
      caption: Kosuth's scheme, applied to another object.
      drawing:
        height: 160
        svg: |
          <rect x=0 y=0 w=320 h=160 fill=#e6e4de/><rect x=0 y=140 w=320 h=20 fill=#9c8c74/><rect x=18 y=16 w=78 h=104 fill=#bdbdbd stroke=white sw=4/>
          <repeat n=2 as=copy><g transform="translate({57+copy*97} {110+copy*38}) scale({0.7+copy*0.3})" stroke="{copy == 0 ? '#4a4a4a' : '#a8682c'}" sw=4><path d="M-22 0L-15 -120M22 0L15 -120"/><repeat n=5><path d="M{-20+i*1.2} {-18-i*22}H{20-i*1.2}"/></repeat></g></repeat>
          <rect x=204 y=24 w=104 h=84 fill=white/><text x=256 y=66 w=92 size=12 color=black><b>ladder</b>, n. A set of rungs for climbing.</text>
  how-physical:
    sort: Order these works by how much would be lost if the object on show were burnt.
    answer: [A printed card asking you to imagine snow, A wall drawing that took a team a month to carry out, A self-portrait painted by Rembrandt]
    ends: [Least lost, Most lost]
    hint: What would it take to get each one back?
    why: The card can be reprinted and the wall redrawn, with effort. The Rembrandt is that particular object, and would be gone.
  market:
    icon: banana
    text: Some conceptual artists hoped that art with no object could not be bought and sold. The market simply traded the certificates. In 2019 Maurizio Cattelan sold a banana taped to a wall for 120,000 dollars. When a visitor ate it, the gallery taped up another.
  eaten:
    gap: Eating Cattelan's banana did not destroy the artwork, because buyers were paying for the ___.
    answer: right to display it
    wrong: [rare variety, artist's skilful taping, original fruit]
    hint: The fruit would have rotted within a fortnight anyway.
    why: Anyone can tape up a banana, but only a certificate's holder can present it as a Cattelan. Whether that is a sharp joke about value or just an example of the problem is open.
  judge:
    match: You can still criticise conceptual art, if the complaint fits. Match each remark to what it judges.
    answer:
      Duchamp made that point a century ago: Originality
      Once you get it, there is nothing more to think: Depth
      The drafter skipped half of the lines: Faithful execution
      Reading about it was as good as going: Whether it needed to be built
    hint: Decide whether each is aimed at the idea or at its realisation, and in what way.
    why: Saying that anyone could have made it misses the target, since the artist agrees. These four objections can really hit.
