takeaway: HTTPS proves that you are talking privately to the site named in the address bar, but only you can check that it is the site you meant.
keywords: [HTTPS, certificate, phishing, padlock, scam link, fake website, domain, online banking, safe browsing]
steps:
  whose-key:
    title: Anyone can say "I am your bank"
    text: A site sends you its public key, but an impostor could do the same. So with **HTTPS** the key comes in a **certificate**, which ties it to a name. An authority that your browser trusts adds a **digital signature**, a seal that anyone can check but only the authority can make.
    figure:
      alt: A certificate lists the name mybank.example, a public key and an expiry date, and carries the seal of a certificate authority.
      drawing:
        height: 170
        svg: |
          <rect x=20 y=6 w=280 h=156 rx=6 fill=surface stroke=teal sw=2/><rect x=27 y=13 w=266 h=142 rx=3 fill=none stroke=teal sw=0.8/>
          <text x=160 y=32 size=16 bold color=teal>Certificate</text>
          <g anchor=start><text x=40 y=64 color=muted>Name</text><text x=112 y=64 bold>mybank.example</text><text x=40 y=96 color=muted>Public key</text><text x=40 y=128 color=muted>Valid until</text><text x=112 y=128 bold>30 June</text></g>
          <icon name=unlocked x=126 y=95 size=28/>
          <path d="M236 118l-10 32l12 -5l7 8l7 -32ZM260 118l10 32l-12 -5l-7 8l-7 -32Z" fill=red-mid/>
          <repeat n=14><circle cx={248+24*cosd(i*360/14)} cy={105+24*sind(i*360/14)} r=6 fill=yellow-mid/></repeat><circle cx=248 cy=105 r=25 fill=yellow-mid/><text x=248 y=105 color=black size=12 bold>Signed</text>
  checks:
    text: Your browser checks that the seal is unbroken, that the date is valid and that the name matches the address. Changing one letter of a certificate breaks its seal. Finally, the site must prove that it holds the matching **private key**.
  what-stops-it:
    match: A fake site poses as `mybank.example`. Match each certificate that it might show to the check that catches it.
    answer:
      Its own genuine one, for another site: The name differs from the address
      The bank's, edited to hold a new key: The signature is broken
      An exact copy of the bank's current one: It lacks the private key
      An old one of the bank's, with its leaked key: The date has passed
    hint: In each case, most checks pass. Find the one that cannot.
    why: Certificates are public, so copying one is easy and useless. Any edit ruins the signature, and expiry limits the harm from keys that leak.
  read-the-name:
    text: So fraudsters register a look-alike name and get a real certificate for **that**. This trick is part of **phishing**. To find a link's owner, go to the first single slash and read **backwards**. The ending and the word before it are what was registered. Some endings, like `co.uk`, have two parts.
    figure:
      alt: Three example links. In login.mybank.example/help the owner is mybank.example. In mybank.example.pay.test/help it is pay.test. In www.prize.test/mybank.example it is prize.test.
      caption: Invented addresses, with the endings .example and .test.
      drawing:
        height: 196
        let:
          subdomains: [login., mybank.example., www.]
          owners: [mybank.example, pay.test, prize.test]
          paths: [/help, /help, /mybank.example]
          lefts: [96, 166, 80]
          widths: [114, 68, 83]
          hues: [green, red, red]
          verdicts: [the bank, someone else, someone else]
        svg: |
          <repeat n=3>
            <rect x=6 y={6+i*64} w=308 h=36 rx=18 fill=surface stroke=line/><icon name=locked x=28 y={23+i*64} size=18/>
            <rect x={lefts[i]} y={12+i*64} w={widths[i]} h=24 rx=5 color={hues[i]} sw=1.2/>
            <g mono><text x={lefts[i]-1} y={24+i*64} anchor=end color=muted>{subdomains[i]}</text><text x={lefts[i]+widths[i]/2} y={24+i*64}>{owners[i]}</text><text x={lefts[i]+widths[i]+2} y={24+i*64} anchor=start color=muted>{paths[i]}</text></g>
            <text x={lefts[i]+widths[i]/2} y={54+i*64} color={hues[i]} bold>{verdicts[i]}</text>
          </repeat>
  real-link:
    tap: Your post office owns `post.example`. Which of these links leads to it?
    answer: "`track.post.example/fee`"
    wrong:
      "`post.example.fee.test/pay`": Reading back from the slash gives fee.test. Its owner can put anything in front.
      "`track-post.example/fee`": A hyphen is part of a name, so track-post is a separate registration.
      "`fee.test/post.example`": Everything after the slash is just a page on fee.test.
    hint: Find the first slash, and read the two dot-separated parts before it.
    why: Only the owner of post.example can create names that end in .post.example. The dot matters, since a hyphen makes a different name.
  owner:
    gap: The link `shop.example.orders.gift.test/shop.example` belongs to whoever registered ___.
    answer: gift.test
    wrong: [shop.example, example.orders, orders.gift]
    hint: Ignore the page name, and then start from the right.
    why: The site's name stops at the slash, and its last two parts are the registered ones. The familiar name appears twice, both times as decoration.
  what-padlock-means:
    text: An authority usually checks only that the applicant controls the name. It does not check for honesty. HTTPS therefore promises a **private** line, even if a thief is at the other end. Look-alike letters can fool careful readers too, so reach your bank through its app or your own bookmark.
    icon: fishing-pole
  urgent-text:
    tap: A text says that your account will close today. Its link opens a perfect copy of your bank's page over HTTPS, but your password manager offers no password. What is the best move?
    answer: Leave, and open the bank's own app
    wrong:
      Type the password, since the line is encrypted: Encryption would deliver it safely to whoever owns this site.
      Reply to the text to ask if it is real: The answer would come from the same sender.
      Ring the number on the page: If the page is fake, so is its phone number.
    hint: A password manager compares names exactly. What has it noticed?
    why: The manager's silence suggests that the name is not your bank's. Any real problem will also show up through a route that you chose yourself.
