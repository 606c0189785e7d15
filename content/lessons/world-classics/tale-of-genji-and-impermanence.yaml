takeaway: The Tale of Genji finds things most moving when they are about to pass, and lets dew, blossom and seasons speak for human loss.
keywords: [Tale of Genji, Murasaki Shikibu, Japan, mono no aware, impermanence, cherry blossom, first novel, Heian, seasons]
steps:
  blossom:
    title: When is the tree most moving?
    text: Around 1010, a lady at the Japanese court, Murasaki Shikibu, was writing *The Tale of Genji*, often called the first novel. It has no battles. Its people fall in love, grow older and look very hard at gardens. Move through a cherry tree's fortnight.
    figure:
      alt: A cherry branch goes from bud to full bloom, then sheds its petals on the wind and is left without flowers.
      drawing:
        height: 180
        sliders:
          stage: { label: The branch, stages: [In bud, Full bloom, Petals falling, Bare], value: 1 }
        let:
          xs: [52, 92, 122, 150, 178, 204, 236, 268, 140, 214]
          ys: [66, 50, 26, 62, 44, 72, 48, 36, 94, 22]
        svg: |
          <rect w=320 h=180 rx=10 fill=#2C3557/><circle cx=270 cy=124 r=28 fill=#F4ECCB opacity=0.9/>
          <path d="M0 78 Q70 54 130 62 T270 38" stroke=#8A6650 sw=7 fill=none/><path d="M84 60 L122 26 M112 62 L140 94 M178 58 L214 22 M176 60 L204 72" stroke=#8A6650 sw=3.5 fill=none/>
          <repeat n=10 as=j><circle if="stage == 0" cx={xs[j]} cy={ys[j]} r=4.5 fill=#E8799B/><g if="stage == 1 or (stage == 2 and j % 3 == 0)"><repeat n=5><circle cx={xs[j] + 8*cosd(i*72 + j*20)} cy={ys[j] + 8*sind(i*72 + j*20)} r=6 fill=#FBD5E0/></repeat><circle cx={xs[j]} cy={ys[j]} r=3.5 fill=#E8799B/></g></repeat>
          <g if="stage > 1"><repeat n=22><ellipse rx=5 ry=3 fill=#FBD5E0 transform="translate({20 + noise(i)*270} {stage == 2 ? 80 + noise(i+40)*88 : 168 + noise(i+40)*6}) rotate({noise(i+9)*(stage == 2 ? 180 : 30)})"/></repeat></g>
  aware:
    icon: cherry-blossom
    text: The book keeps using the word *aware* (ah-wah-reh), originally a sigh, "ah". A later scholar, Motoori Norinaga, named its central feeling **mono no aware**, being moved by things. Above all it is the ache of seeing that something is lovely and, in the same glance, that it is going.
  which-moment:
    match: Move through the cherry branch's fortnight. Which feeling would each moment best carry in a story?
    figure: blossom
    answer:
      In bud: Hope for what is still to come
      Full bloom: Delight, with no loss in sight
      Petals falling: Delight and loss together
      Bare: Loss, with only memory left
    hint: At each stage, ask whether the beauty is ahead, here, leaving or gone.
    why: The falling petals are closest to mono no aware, still beautiful and already leaving. A plastic blossom could match their colour, but never that.
  dew:
    text: Genji, an emperor's dazzling son, gains everything and can keep none of it. As the woman he loves most lies dying, they look at wind shaking the dew on a bush clover. She makes a poem about how briefly the drops rest there. By dawn she has died.
    figure:
      alt: An arching stem of bush clover bends in the wind. Drops of dew hang from its leaves, and one is falling.
      drawing:
        height: 150
        svg: |
          <rect w=320 h=150 rx=10 fill=#E9D9A8/><path d="M16 30 q40 -14 80 0 M30 46 q30 -10 56 0" stroke=#B49F63 fill=none/>
          <curve x="30 + 260*t" y="148 - 360*t + 290*t^2" stroke=#5B5A32 sw=2.5/>
          <repeat n=7><g transform="translate({30 + 260*(0.2 + i*0.125)} {148 - 360*(0.2 + i*0.125) + 290*(0.2 + i*0.125)^2}) rotate({-36 + i*12})"><ellipse cx=0 cy=-13 rx=5.5 ry=11 fill=#5F8250/><ellipse cx=11 cy=-7 rx=9 ry=5 fill=#76975F/><ellipse cx=0 cy=11 rx=5.5 ry=10 fill=#5F8250/><circle cx=-10 cy=-4 r=3.5 fill=#B4508B/><circle cx=0 cy=24 r=4 fill=#EAF6FF stroke=#6C9DBF sw=1/></g></repeat>
          <path d="M272 116 q9 14 0 16 q-9 -2 0 -16Z" fill=#EAF6FF stroke=#6C9DBF sw=1/>
  dew-means:
    gap: A dying woman tells her husband that the dew will not stay long on the leaf. She is really speaking about ___.
    answer: her own life
    wrong: [tomorrow's weather, his bad temper, the neglected garden]
    hint: What else in the scene is about to vanish?
    why: The image lets her say goodbye without saying it. It also makes her death part of something that happens to everything.
  poems:
    icon: scroll
    text: The tale holds nearly 800 such poems, because courtiers used them as we use messages. Many pick something in nature that changes in the same way as the feeling. The receiver is expected to work it out, and to answer with the same image.
  send-a-poem:
    match: You are a courtier. Match each image to the message that it would carry.
    answer:
      The moon sets before I have looked my fill: Our evening was too short
      The leaves are quietly changing colour: Your love is not what it was
      Frost has settled on the black reeds: I am growing old
      The wild geese leave for the north: I must travel far away
    hint: Find the human change with the same shape as the natural one.
    why: Each image is a process, not just a pretty object. Something sets, fades, whitens or departs.
  year-of-grief:
    icon: fallen-leaf
    text: The next chapter follows Genji through one year of mourning. Spring returns and her plum tree flowers as brightly as ever. Then, between two chapters, he himself dies. The death is never narrated, and the tale goes on for thirteen chapters with younger people.
  why-spring-hurts:
    tap: In a story, a widower watches his wife's plum tree flower again. Why might that hurt more than a bare winter garden?
    answer: The blossom comes back, and she does not
    wrong:
      The flowers show that he has forgotten her: It is her tree, so the flowers make him remember.
      The whole of nature is sharing in his sadness: A tree in bright flower is doing just the opposite.
    hint: Compare the shape of a year with the shape of a life.
    why: Seasons run in a circle and a life runs in a line. Setting one against the other makes the loss visible.
  modern-aware:
    tap: Which modern scene comes closest to mono no aware, the tender sense that things pass?
    answer: A father enjoys carrying a child who is almost too big
    wrong:
      A driver fumes because she has just missed the last ferry: Something has gone, but she feels annoyance with no tenderness.
      A boy is thrilled with his brand-new bicycle: There is delight here, but no sense of an ending.
    hint: Look for joy and loss in the same moment.
    why: The moment is sweet because there will be so few more. He does not fight that, but notices it.
