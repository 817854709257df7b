-- Three lots of the sample town, as release 0.1.0 stored them. Never edit it: add a migration.
DELETE FROM public.publication;
INSERT INTO public.agency VALUES
	('3990000-CDFF3990000000', '늘솔엔터테인먼트', true, '0101000020E61000001E554AC088BE5F4027827E3669C84240', '2027-01-06'),
	('3990000-CDFF3990000001', '물빛엔터테인먼트', true, '0101000020E610000063B5A58293BE5F4090C840C755C84240', '2027-01-06');
INSERT INTO public.appraisal_model VALUES
	('villa', '2027-01-04', 412, 83, 4.742905227445071, 17.03971533516988, true, '{"range": [0.9098475300925495, 1.1170881832874777], "regression": {"columns": [{"at": 0, "mean": 3.9592615528482185, "most": 4.440703808077929, "least": 3.548321833909344, "spread": 0.21894338167604424}, {"at": 1, "mean": 15.72368824824183, "most": 19.71986386164845, "least": 12.590588184731098, "spread": 1.7425984879847822}, {"at": 4, "mean": 14.094660194174757, "most": 16, "least": 1.0550000000000002, "spread": 3.374414099603059}, {"at": 5, "mean": 18.009708737864077, "most": 26, "least": 1.0550000000000002, "spread": 6.537041796496859}, {"at": 6, "mean": 18.95631067961165, "most": 36, "least": 1.0550000000000002, "spread": 7.990165920521225}, {"at": 7, "mean": 73.55371517993784, "most": 131.98578874565874, "least": 4.096564226622679, "spread": 29.256553074834088}, {"at": 9, "mean": 0.24514563106796117, "most": 1, "least": 0, "spread": 0.43017351224389927}, {"at": 10, "mean": 0.1553398058252427, "most": 1, "least": 0, "spread": 0.36222831274131473}, {"at": 11, "mean": 0.0825242718446602, "most": 1, "least": 0, "spread": 0.27516180040326854}, {"at": 12, "mean": 55.99817919632118, "most": 56.985475701574266, "least": 55.02532511978097, "spread": 0.5634610272066297}, {"at": 13, "mean": -0.5178564838042224, "most": 0.15704536919174408, "least": -0.9993885342117653, "spread": 0.25439532780758384}, {"at": 14, "mean": 5.672378615049288, "most": 6.325585561916359, "least": 5.20461635995587, "spread": 0.267835099960559}, {"at": 15, "mean": 0.9243521992919368, "most": 1.404807302489578, "least": 0.16870124980246115, "spread": 0.27461205164375024}, {"at": 16, "mean": 3.0844660194174756, "most": 19.888999999999996, "least": 0.1, "spread": 5.041695224255637}, {"at": 17, "mean": 5.833832956113412, "most": 6.833676258040735, "least": 4.270927664020963, "spread": 0.5779914342192722}, {"at": 18, "mean": 15.464729712465575, "most": 16.07008992485249, "least": 14.655994309999238, "spread": 0.2676882778653664}, {"at": 19, "mean": 15.140277570570817, "most": 15.593338447858407, "least": 14.568535101355666, "spread": 0.21482101347293017}, {"at": 20, "mean": -0.0017467428221719199, "most": 0.07897534874946827, "least": -0.07327447817685308, "spread": 0.030060716383440347}, {"at": 21, "mean": -0.00006472182176063883, "most": 0.09085569156036254, "least": -0.08039192393984163, "spread": 0.03231952617772565}, {"at": 22, "mean": -0.0013231054693058828, "most": 0.035766424120490956, "least": -0.03576956539738865, "spread": 0.012142193881355996}, {"at": 23, "mean": 0.0002107287916866658, "most": 0.0467768469050902, "least": -0.03319323245015729, "spread": 0.01532633873762365}, {"at": 24, "mean": -0.0012437279132564124, "most": 0.01144476972881293, "least": -0.012997939209539443, "spread": 0.004828643643873249}, {"at": 25, "mean": -0.000603201988031406, "most": 0.021832273870571822, "least": -0.018096257376593983, "spread": 0.007457288787057348}], "weights": [0.08432460731860925, -0.07468619841625923, 0.009592086992563448, 0.036859989703363794, 0.012760737285818835, -0.05363904856835011, -0.029011142548119907, 0.002954089356952301, 0.0008465840596507158, 0.022749396187164834, 0.029770517916103967, 0.0030839940618111817, 0.0162558857341078, 0.00592033101668011, 0.006973888045300566, -0.007834331197671407, 0.22997444152373614, -0.03605315286036481, 0.030906654150332946, 0.03332050420556822, -0.034316111396222204, -0.014127295431011835, 0.003097942189084185, 15.693553268174073]}, "comparables": [{"x": 952706, "y": 1951373, "age": 8, "pnu": "1199010400102670004", "areaM2": 41.14, "excess": 0.005720189829482081}, {"x": 954048, "y": 1952470, "age": 25, "pnu": "1199010200101820003", "areaM2": 59.27, "excess": 0.15608116854681775}, {"x": 953628, "y": 1951317, "age": 25, "pnu": "1199010500101550000", "areaM2": 63.9, "excess": -0.02600475269184166}, {"x": 954347, "y": 1952205, "age": 22, "pnu": "1199010200100410001", "areaM2": 39.87, "excess": -0.02463223188994057}, {"x": 952623, "y": 1951902, "age": 31, "pnu": "1199010100106310006", "areaM2": 70.5, "excess": -0.03908821115673611}, {"x": 954133, "y": 1952430, "age": 25, "pnu": "1199010200101940005", "areaM2": 54.66, "excess": -0.024752315428457905}]}'),
	('detached', '2027-01-04', 334, 67, 5.1661231261392215, 15.026969258789013, true, '{"range": [0.9190768963551875, 1.1254546472253242], "regression": {"columns": [{"at": 0, "mean": 5.432824316635253, "most": 6.242997617545343, "least": 4.596474355469799, "spread": 0.3451366831186235}, {"at": 1, "mean": 29.634699385457424, "most": 38.975082621942846, "least": 21.128680650515996, "spread": 3.7493092386169535}, {"at": 4, "mean": 14.353293413173652, "most": 16, "least": 1, "spread": 3.514857846396603}, {"at": 5, "mean": 19.57185628742515, "most": 26, "least": 1, "spread": 7.030680295424655}, {"at": 6, "mean": 22.224550898203592, "most": 36, "least": 1, "spread": 9.982343496621171}, {"at": 7, "mean": 113.27954953074976, "most": 183.99370142864285, "least": 5.267858159063328, "spread": 45.073776775805094}, {"at": 12, "mean": 56.012344920016226, "most": 56.98928131416837, "least": 55.015277207392195, "spread": 0.5855585510177631}, {"at": 13, "mean": 0.24179846621636053, "most": 0.836252343818829, "least": -0.8159362036236621, "spread": 0.4684668017599279}, {"at": 16, "mean": 4.1032934131736525, "most": 19.866999999999997, "least": 0.1, "spread": 5.777083152615354}, {"at": 17, "mean": 5.933448221849972, "most": 6.796811390656037, "least": 4.274235601499527, "spread": 0.5556660972799413}, {"at": 18, "mean": 15.417909425424869, "most": 15.967553673075555, "least": 14.807030552593798, "spread": 0.2687762608701267}, {"at": 20, "mean": 0.0015864324894783813, "most": 0.12466784753984221, "least": -0.12005140920326297, "spread": 0.045352582680235905}, {"at": 21, "mean": 0.000388291838940538, "most": 0.17221688948794278, "least": -0.13816216900628853, "spread": 0.0532618967874615}, {"at": 22, "mean": 0.0011280996431987744, "most": 0.048594616876071695, "least": -0.04739119385975123, "spread": 0.018729295753225367}, {"at": 23, "mean": 0.0007337111397690296, "most": 0.09788635901387899, "least": -0.07576338033113193, "spread": 0.02892889167208367}, {"at": 24, "mean": 0.0005544658748147297, "most": 0.013376916144136126, "least": -0.013677487103806747, "spread": 0.005705067100609621}, {"at": 25, "mean": 0.001141658282226196, "most": 0.04213088972562798, "least": -0.03860933045620368, "spread": 0.014734580347268888}], "weights": [-0.05081099635938768, 0.03254225798916632, 0.01965494206292409, -0.10945197679088858, -0.07992966947933144, 0.06753353995128597, 0.027466482383201592, 0.03945404804619557, -0.019455386861415166, 0.00654800645651786, 0.2302958415103149, 0.018700240085339326, -0.012876837965587806, 0.0022089159246130308, 0.004409070962411277, -0.03536738789142198, 0.015192438073470205, 16.141930886569043]}, "comparables": [{"x": 954038, "y": 1952448, "age": 20, "pnu": "1199010200101820000", "areaM2": 228.8, "excess": -0.08194507830423703}, {"x": 952952, "y": 1951341, "age": 25, "pnu": "1199010400100160007", "areaM2": 306.8, "excess": -0.15718743618303144}, {"x": 953554, "y": 1952553, "age": 17, "pnu": "1199010100104580003", "areaM2": 367.8, "excess": 0.010673662571690556}, {"x": 954635, "y": 1952077, "age": 24, "pnu": "1199010600100850006", "areaM2": 206, "excess": 0.11002324312454448}, {"x": 954268, "y": 1951416, "age": 11, "pnu": "1199010500102510003", "areaM2": 210.6, "excess": 0.1209959467846069}, {"x": 954118, "y": 1951984, "age": 18, "pnu": "1199010500100500005", "areaM2": 179.8, "excess": 0.09126101253566077}]}');
INSERT INTO public.building VALUES
	('81ddb4e6a300b85379a2', '1199010100100330003', '0101000020E61000006D1B197F40BE5F408C1FBEA7CDC84240', NULL, NULL, NULL, '서울특별시 가온구 늘솔로2길 7', '늘솔로2길', false, false, '01000', '단독주택', 'house', '벽돌구조', 20, '1969-02-12', 1969, false, 128.52, 138.1, NULL, NULL, 64.26, 46.53, 93.06, 6.8, 2, 0, 1, NULL, NULL, NULL, '1099101003101'),
	('cbffc4d923e26afe26e4', '1199010200100030001', '0101000020E6100000442CC62A83BE5F4009B3BFA291C84240', NULL, NULL, NULL, '서울특별시 가온구 별뜰로 292', '별뜰로', false, false, '04000', '제2종근린생활시설', 'retail', '철근콘크리트구조', 30, '1999-09-24', 1999, false, 1621.5, 563, NULL, NULL, 324.3, 57.6, 230.41, 12.8, 4, 1, NULL, NULL, NULL, NULL, '1099100082101'),
	('93e385a1d1a4b50b7c82', '1199010200100630005', '0101000020E6100000B8A40014A3BE5F4087EC7200B3C84240', NULL, '해밀하우스', NULL, '서울특별시 가온구 하늬로17길 7', '하늬로17길', true, false, '02000', '공동주택', 'multiUnit', '벽돌구조', 20, '1993-05-07', 1993, false, 329.22, 198.4, NULL, NULL, 109.74, 55.31, 165.94, 9.8, 3, 0, 6, NULL, NULL, NULL, '1099100782101');
INSERT INTO public.building_floor VALUES
	('1199010100100330003', '1099101003101', 1, false, '단독주택', NULL, 64.26, '2026-12-26'),
	('1199010100100330003', '1099101003101', 2, false, '단독주택', NULL, 64.26, '2026-12-26'),
	('1199010200100030001', '1099100082101', -1, false, '제2종근린생활시설', NULL, 324.3, '2026-12-26'),
	('1199010200100030001', '1099100082101', 1, false, '제2종근린생활시설', NULL, 324.3, '2026-12-26'),
	('1199010200100030001', '1099100082101', 2, false, '제2종근린생활시설', NULL, 324.3, '2026-12-26'),
	('1199010200100030001', '1099100082101', 3, false, '제2종근린생활시설', NULL, 324.3, '2026-12-26'),
	('1199010200100030001', '1099100082101', 4, false, '제2종근린생활시설', NULL, 324.3, '2026-12-26'),
	('1199010200100630005', '1099100782101', 1, false, '다세대주택', NULL, 109.74, '2026-12-26'),
	('1199010200100630005', '1099100782101', 2, false, '다세대주택', NULL, 109.74, '2026-12-26'),
	('1199010200100630005', '1099100782101', 3, false, '다세대주택', NULL, 109.74, '2026-12-26');
INSERT INTO public.building_source VALUES
	('1199010100100330003', 'register', 'b79855e2-3d30-7ddd-2f16-4f825e25e6a0', 1, '{"height_m": 6.8, "is_annex": false, "use_code": "01000", "use_name": "단독주택", "is_strata": false, "road_name": "늘솔로2길", "structure": "벽돌구조", "households": 1, "record_key": "1099101003101", "coverage_pct": 46.53, "floors_above": 2, "floors_below": 0, "footprint_m2": 64.26, "road_address": "서울특별시 가온구 늘솔로2길 7", "site_area_m2": 138.1, "approval_date": "1969-02-12", "floor_area_m2": 128.52, "structure_code": "11", "floor_area_ratio_pct": 93.06}', NULL, '{2026-12-26}', '{2026-12-26}', '2027-01-09 12:32:46.990597+00'),
	('1199010200100030001', 'register', '50ca09df-1de7-d7af-7c4f-91da363be47f', 1, '{"height_m": 12.8, "is_annex": false, "use_code": "04000", "use_name": "제2종근린생활시설", "is_strata": false, "road_name": "별뜰로", "structure": "철근콘크리트구조", "record_key": "1099100082101", "coverage_pct": 57.6, "floors_above": 4, "floors_below": 1, "footprint_m2": 324.3, "road_address": "서울특별시 가온구 별뜰로 292", "site_area_m2": 563, "approval_date": "1999-09-24", "floor_area_m2": 1621.5, "structure_code": "21", "floor_area_ratio_pct": 230.41}', NULL, '{2026-12-26}', '{2026-12-26}', '2027-01-09 12:32:46.990597+00'),
	('1199010200100630005', 'register', '77d72cf5-a0ea-78af-8cfe-675bbd1a73ca', 1, '{"name": "해밀하우스", "height_m": 9.8, "is_annex": false, "use_code": "02000", "use_name": "공동주택", "is_strata": true, "road_name": "하늬로17길", "structure": "벽돌구조", "households": 6, "record_key": "1099100782101", "coverage_pct": 55.31, "floors_above": 3, "floors_below": 0, "footprint_m2": 109.74, "road_address": "서울특별시 가온구 하늬로17길 7", "site_area_m2": 198.4, "approval_date": "1993-05-07", "floor_area_m2": 329.22, "structure_code": "11", "floor_area_ratio_pct": 165.94}', NULL, '{2026-12-26}', '{2026-12-26}', '2027-01-09 12:32:46.990597+00');
INSERT INTO public.data_source VALUES
	('commercial-rent', '{"id": "commercial-rent", "url": "https://www.reb.or.kr/r-one", "name": {"en": "Commercial rent survey", "ko": "상업용부동산 임대동향조사"}, "publisher": {"en": "Korea Real Estate Board", "ko": "한국부동산원"}}', '2026-09-30', '2027-01-06'),
	('dong-codes', '{"id": "dong-codes", "url": "https://www.code.go.kr", "name": {"en": "Legal dong codes", "ko": "법정동 코드"}, "publisher": {"en": "Ministries of the Interior and of Land", "ko": "행정안전부·국토교통부"}}', NULL, '2027-01-06'),
	('land-prices', '{"id": "land-prices", "url": "https://www.vworld.kr/dtmk/dtmk_ntads_s002.do?svcCde=NA&dsId=6", "name": {"en": "Assessed land prices", "ko": "개별공시지가"}, "publisher": {"en": "Ministry of Land, Infrastructure and Transport", "ko": "국토교통부"}}', '2026-12-26', '2027-01-06'),
	('land-shares', '{"id": "land-shares", "url": "https://www.vworld.kr", "name": {"en": "Land shares of units", "ko": "대지권등록정보"}, "publisher": {"en": "Ministry of Land, Infrastructure and Transport", "ko": "국토교통부"}}', '2026-12-26', '2027-01-06'),
	('entertainment-agencies', '{"id": "entertainment-agencies", "url": "https://www.data.go.kr/data/15155155/openapi.do", "name": {"en": "Entertainment agencies", "ko": "대중문화예술기획업"}, "publisher": {"en": "Ministry of the Interior and Safety", "ko": "행정안전부"}}', NULL, '2027-01-06'),
	('boundaries', '{"id": "boundaries", "url": "https://www.vworld.kr/dtmk/dtmk_ntads_s002.do?svcCde=NA&dsId=21", "name": {"en": "Dong and district boundaries", "ko": "법정구역 경계"}, "publisher": {"en": "Ministry of Land, Infrastructure and Transport", "ko": "국토교통부"}}', NULL, '2027-01-06'),
	('land-permits', '{"id": "land-permits", "url": "https://land.seoul.go.kr", "name": {"en": "Seoul land transaction permits", "ko": "서울시 토지거래허가 내역"}, "publisher": {"en": "Seoul Metropolitan Government", "ko": "서울특별시"}}', '2027-01-01', '2027-01-06'),
	('housing-prices', '{"id": "housing-prices", "url": "https://www.data.go.kr/data/3073746/fileData.do", "name": {"en": "Official housing prices", "ko": "공동주택 공시가격"}, "publisher": {"en": "Ministry of Land, Infrastructure and Transport", "ko": "국토교통부"}}', '2026-01-01', '2027-01-06'),
	('seoul-progress', '{"id": "seoul-progress", "url": "https://data.seoul.go.kr", "name": {"en": "Seoul renewal project progress", "ko": "서울시 정비사업 추진현황"}, "publisher": {"en": "Seoul Metropolitan Government", "ko": "서울특별시"}}', '2026-02-04', '2027-01-06'),
	('seoul-plans', '{"id": "seoul-plans", "url": "https://urban.seoul.go.kr", "name": {"en": "Seoul renewal and Rapid Integrated plans", "ko": "서울시 정비사업·신속통합기획 현황"}, "publisher": {"en": "Seoul Metropolitan Government", "ko": "서울특별시"}}', '2026-12-26', '2027-01-06'),
	('building-register', '{"id": "building-register", "url": "https://www.hub.go.kr", "name": {"en": "Building register", "ko": "건축물대장"}, "publisher": {"en": "Ministry of Land, Infrastructure and Transport", "ko": "국토교통부"}}', '2026-12-26', '2027-01-06'),
	('moa-towns', '{"id": "moa-towns", "url": "https://news.seoul.go.kr", "name": {"en": "Seoul Moa Town sites", "ko": "서울시 모아타운 추진현황"}, "publisher": {"en": "Seoul Metropolitan Government", "ko": "서울특별시"}}', '2024-06-14', '2027-01-06'),
	('seoul-stations', '{"id": "seoul-stations", "url": "https://data.seoul.go.kr/dataList/OA-21232/S/1/datasetView.do", "name": {"en": "Seoul''s station master list", "ko": "서울시 역사마스터 정보"}, "publisher": {"en": "Seoul Metropolitan Government", "ko": "서울특별시"}}', NULL, '2027-01-06'),
	('elevation', '{"id": "elevation", "url": null, "name": {"en": "Digital elevation model", "ko": "수치표고모형"}, "publisher": {"en": "Supplied by the operator", "ko": "서비스 운영자 제공"}}', NULL, '2027-01-06'),
	('land-traits', '{"id": "land-traits", "url": "https://www.vworld.kr/dtmk/dtmk_ntads_s002.do?svcCde=NA&dsId=4", "name": {"en": "Land characteristics", "ko": "토지특성정보"}, "publisher": {"en": "Ministry of Land, Infrastructure and Transport", "ko": "국토교통부"}}', '2026-12-26', '2027-01-06'),
	('land-plans', '{"id": "land-plans", "url": "https://www.vworld.kr/dtmk/dtmk_ntads_s002.do?svcCde=NA&dsId=14", "name": {"en": "Land use plans", "ko": "토지이용계획정보"}, "publisher": {"en": "Ministry of Land, Infrastructure and Transport", "ko": "국토교통부"}}', '2026-12-26', '2027-01-06'),
	('zone-facts', '{"id": "zone-facts", "url": null, "name": {"en": "Supplementary zone facts", "ko": "구역별 보충 자료"}, "publisher": {"en": "The service''s operator", "ko": "서비스 운영자"}}', '2026-12-26', '2027-01-06'),
	('street-photos', '{"id": "street-photos", "url": null, "name": {"en": "Street photos", "ko": "거리 사진"}, "publisher": {"en": "Supplied by the operator", "ko": "서비스 운영자 제공"}}', '2026-12-26', '2027-01-06'),
	('uq120', '{"id": "uq120", "url": "https://data.seoul.go.kr", "name": {"en": "Seoul planning projects (UQ120)", "ko": "서울시 도시계획사업 현황 (UQ120)"}, "publisher": {"en": "Seoul Metropolitan Government", "ko": "서울특별시"}}', '2026-12-26', '2027-01-06'),
	('shops', '{"id": "shops", "url": "https://www.data.go.kr/data/15083033/fileData.do", "name": {"en": "Shops", "ko": "상가(상권)정보"}, "publisher": {"en": "Small Enterprise and Market Service", "ko": "소상공인시장진흥공단"}}', '2026-12-01', '2027-01-06'),
	('building-permits', '{"id": "building-permits", "url": "https://www.hub.go.kr", "name": {"en": "Building permits", "ko": "건축인허가"}, "publisher": {"en": "Ministry of Land, Infrastructure and Transport", "ko": "국토교통부"}}', '2026-12-26', '2027-01-06'),
	('deals', '{"id": "deals", "url": "https://rt.molit.go.kr", "name": {"en": "Real property transaction reports", "ko": "부동산 실거래가"}, "publisher": {"en": "Ministry of Land, Infrastructure and Transport", "ko": "국토교통부"}}', '2027-01-04', '2027-01-07');
INSERT INTO public.deal VALUES
	('d47080394be8e187-1', '1199010100100330003', '1199010100', 'detached', 'sale', '2013-01-08', 554000000, NULL, 128.52, 138.1, NULL, false, false, false, false, true, NULL, '2013-01-08', 'inferred', '{"rule": "floorAreaAndYear", "matched": ["floorArea", "buildYear", "siteArea", "roadName", "roadWidth", "buildingUse"]}', NULL, '솔재동', '3*', NULL, NULL, NULL, NULL, 1969, NULL, NULL, NULL, NULL),
	('c7dda4b3fc6f32b3-1', '1199010100100330003', '1199010100', 'detached', 'sale', '2019-12-15', 1320000000, NULL, 128.52, 138.1, NULL, false, false, false, false, true, NULL, '2019-12-15', 'inferred', '{"rule": "floorAreaAndYear", "matched": ["floorArea", "buildYear", "siteArea", "roadName", "roadWidth", "buildingUse"]}', NULL, '솔재동', '3*', NULL, NULL, NULL, NULL, 1969, NULL, NULL, NULL, NULL),
	('6f9904b77711d335-1', '1199010200100030001', '1199010200', 'commercial', 'sale', '2013-04-19', 9240000000, NULL, 1621.5, 563, NULL, false, false, false, false, true, NULL, '2013-04-19', 'inferred', '{"rule": "floorAreaAndYear", "matched": ["floorArea", "buildYear", "siteArea", "roadName", "roadWidth", "zoning", "buildingUse"]}', NULL, '별뜰동', '*', NULL, NULL, NULL, NULL, 1999, '제2종근린생활', '일반상업지역', NULL, NULL),
	('eaeea1233f26b706-1', '1199010200100030001', '1199010200', 'commercial', 'sale', '2013-12-12', 10700000000, NULL, 1621.5, 563, NULL, false, false, false, false, true, NULL, '2013-12-12', 'inferred', '{"rule": "floorAreaAndYear", "matched": ["floorArea", "buildYear", "siteArea", "roadName", "roadWidth", "zoning", "buildingUse"]}', NULL, '별뜰동', '*', NULL, NULL, NULL, NULL, 1999, '제2종근린생활', '일반상업지역', NULL, NULL),
	('7996c3000acc479a-1', '1199010200100030001', '1199010200', 'commercial', 'sale', '2024-12-13', 20800000000, NULL, 1621.5, 563, NULL, false, false, false, true, true, '2025-02-10', '2024-12-13', 'inferred', '{"rule": "floorAreaAndYear", "matched": ["floorArea", "buildYear", "siteArea", "roadName", "roadWidth", "zoning", "buildingUse"]}', NULL, '별뜰동', '*', NULL, NULL, NULL, NULL, 1999, '제2종근린생활', '일반상업지역', NULL, NULL),
	('6105941a36ba3eeb-1', '1199010200100030001', '1199010200', 'commercial', 'sale', '2024-12-20', 21100000000, NULL, 1621.5, 563, NULL, false, false, false, false, true, NULL, '2024-12-20', 'inferred', '{"rule": "floorAreaAndYear", "matched": ["floorArea", "buildYear", "siteArea", "roadName", "roadWidth", "zoning", "buildingUse"]}', NULL, '별뜰동', '*', NULL, NULL, NULL, NULL, 1999, '제2종근린생활', '일반상업지역', NULL, NULL),
	('a022e737820c7ec6-1', '1199010200100630005', '1199010200', 'villa', 'sale', '2008-05-18', 138000000, NULL, 40.59, NULL, 30.58, false, false, false, false, true, NULL, '2008-05-18', 'reported', NULL, NULL, '별뜰동', '63-5', '083685217df631087f27', 3, NULL, '해밀하우스', 1993, NULL, NULL, NULL, NULL),
	('b17e4d4a7e35a2ec-1', '1199010200100630005', '1199010200', 'villa', 'jeonse', '2017-11-04', 165000000, NULL, 47.2, NULL, 35.56, false, false, false, false, true, NULL, '2017-11-04', 'reported', NULL, NULL, '별뜰동', '63-5', '5577479809da3b73b4d8', 1, NULL, '해밀하우스', 1993, NULL, NULL, NULL, '{"endMonth": "2019-12", "isRenewal": false, "startMonth": "2017-12", "usedRenewalRight": null, "previousDepositWon": null, "previousMonthlyRentWon": null}'),
	('6af8761fcd7920f7-1', '1199010200100630005', '1199010200', 'villa', 'sale', '2019-08-30', 288000000, NULL, 47.2, NULL, 35.56, false, false, false, false, true, NULL, '2019-08-30', 'reported', NULL, NULL, '별뜰동', '63-5', '5577479809da3b73b4d8', 1, NULL, '해밀하우스', 1993, NULL, NULL, NULL, NULL),
	('ade8e12b1492b46d-1', '1199010200100630005', '1199010200', 'villa', 'jeonse', '2023-05-17', 210000000, NULL, 47.2, NULL, 35.56, false, false, false, false, true, NULL, '2023-05-17', 'reported', NULL, NULL, '별뜰동', '63-5', '5577479809da3b73b4d8', 1, NULL, '해밀하우스', 1993, NULL, NULL, NULL, '{"endMonth": "2025-06", "isRenewal": false, "startMonth": "2023-06", "usedRenewalRight": null, "previousDepositWon": null, "previousMonthlyRentWon": null}'),
	('f0de04faf28b87b6-1', '1199010200100630005', '1199010200', 'villa', 'sale', '2025-08-13', 528000000, NULL, 47.2, NULL, 35.56, false, false, false, true, true, '2025-09-10', '2025-08-13', 'reported', NULL, NULL, '별뜰동', '63-5', '5577479809da3b73b4d8', 1, NULL, '해밀하우스', 1993, NULL, NULL, NULL, NULL),
	('aac36534a33097d9-1', '1199010200100630005', '1199010200', 'villa', 'sale', '2026-05-14', 532000000, NULL, 40.59, NULL, 30.58, false, false, false, false, true, NULL, '2026-05-14', 'reported', NULL, NULL, '별뜰동', '63-5', '083685217df631087f27', 3, NULL, '해밀하우스', 1993, NULL, NULL, NULL, NULL),
	('13a603eb0ca27857-1', NULL, '1199010300', 'land', 'sale', '2016-02-26', 647000000, NULL, 239.5, 239.5, NULL, false, false, false, false, false, NULL, '2016-02-26', 'unplaced', NULL, 'ambiguous', '해솔동', '1**', NULL, NULL, NULL, NULL, NULL, NULL, '제1종일반주거지역', '대', NULL),
	('0201188bfce9ecef-1', NULL, '1199010500', 'commercial', 'sale', '2017-05-22', 1910000000, NULL, 345.51, 306, NULL, false, false, false, false, false, NULL, '2017-05-22', 'unplaced', NULL, 'noMatch', '여울동', '2**', NULL, NULL, NULL, NULL, 1985, '제2종근린생활', '제2종일반주거지역', NULL, NULL),
	('01c9bdbcf86c0f11-1', NULL, '1199010100', 'detached', 'jeonse', '2025-04-03', 105000000, NULL, 43.53, NULL, NULL, false, false, false, false, false, NULL, '2025-04-03', 'unplaced', NULL, 'tooFewFacts', '솔재동', '3**', NULL, NULL, NULL, NULL, 1982, NULL, NULL, NULL, '{"endMonth": "2027-05", "isRenewal": false, "startMonth": "2025-05", "usedRenewalRight": null, "previousDepositWon": null, "previousMonthlyRentWon": null}');
INSERT INTO public.deal_coverage VALUES
	('AptTrade', '서울특별시 가온구', '2011-02-01', '2011-02-01', '2011-02-28', '2027-01-06', '2027-01-06', NULL),
	('NrgTrade', '서울특별시 가온구', '2025-02-01', '2025-02-01', '2025-02-28', '2027-01-06', '2027-01-06', NULL);
INSERT INTO public.deal_place VALUES
	('1199010100'),
	('1199010500'),
	('1199010200'),
	('1199010400'),
	('1199010600'),
	('1199010300');
INSERT INTO public.deal_placement VALUES
	('d47080394be8e187-1', '1199010100100330003', '{"rule": "floorAreaAndYear", "matched": ["floorArea", "buildYear", "siteArea", "roadName", "roadWidth", "buildingUse"]}', NULL),
	('c7dda4b3fc6f32b3-1', '1199010100100330003', '{"rule": "floorAreaAndYear", "matched": ["floorArea", "buildYear", "siteArea", "roadName", "roadWidth", "buildingUse"]}', NULL),
	('01c9bdbcf86c0f11-1', NULL, NULL, 'tooFewFacts'),
	('6f9904b77711d335-1', '1199010200100030001', '{"rule": "floorAreaAndYear", "matched": ["floorArea", "buildYear", "siteArea", "roadName", "roadWidth", "zoning", "buildingUse"]}', NULL),
	('eaeea1233f26b706-1', '1199010200100030001', '{"rule": "floorAreaAndYear", "matched": ["floorArea", "buildYear", "siteArea", "roadName", "roadWidth", "zoning", "buildingUse"]}', NULL),
	('7996c3000acc479a-1', '1199010200100030001', '{"rule": "floorAreaAndYear", "matched": ["floorArea", "buildYear", "siteArea", "roadName", "roadWidth", "zoning", "buildingUse"]}', NULL),
	('6105941a36ba3eeb-1', '1199010200100030001', '{"rule": "floorAreaAndYear", "matched": ["floorArea", "buildYear", "siteArea", "roadName", "roadWidth", "zoning", "buildingUse"]}', NULL),
	('13a603eb0ca27857-1', NULL, NULL, 'ambiguous'),
	('0201188bfce9ecef-1', NULL, NULL, 'noMatch');
INSERT INTO public.deal_source VALUES
	('d47080394be8e187-1', 1482039610184088, 'SHTrade', '1199010100', 'detached', 'sale', '1199010100', '솔재동', '3*', NULL, NULL, DEFAULT, DEFAULT, '2013-01-08', 554000000, NULL, 128.52, 138.1, NULL, NULL, NULL, NULL, 1969, NULL, NULL, NULL, '늘솔로2길', '8m미만', NULL, NULL, NULL, NULL, NULL, NULL, false, false, false, NULL, '2027-01-06', '2013-01-08', NULL),
	('c7dda4b3fc6f32b3-1', 538394209276809, 'SHTrade', '1199010100', 'detached', 'sale', '1199010100', '솔재동', '3*', NULL, NULL, DEFAULT, DEFAULT, '2019-12-15', 1320000000, NULL, 128.52, 138.1, NULL, NULL, NULL, NULL, 1969, NULL, NULL, NULL, '늘솔로2길', '8m미만', NULL, NULL, NULL, NULL, NULL, NULL, false, false, false, NULL, '2027-01-06', '2019-12-15', NULL),
	('01c9bdbcf86c0f11-1', 3980974349845681, 'SHRent', '1199010100', 'detached', 'jeonse', '1199010100', '솔재동', '3**', NULL, NULL, DEFAULT, DEFAULT, '2025-04-03', 105000000, NULL, 43.53, NULL, NULL, NULL, NULL, NULL, 1982, NULL, NULL, NULL, '솔바람로', '12m미만', '2025-05', '2027-05', false, NULL, NULL, NULL, false, NULL, false, NULL, '2027-01-06', '2025-04-03', NULL),
	('a022e737820c7ec6-1', 2784235303693450, 'RHTrade', '1199010200', 'villa', 'sale', '1199010200', '별뜰동', '63-5', NULL, '100630005', DEFAULT, DEFAULT, '2008-05-18', 138000000, NULL, 40.59, NULL, 30.58, 3, NULL, '해밀하우스', 1993, NULL, NULL, NULL, '하늬로17길', NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, false, NULL, '2027-01-06', '2008-05-18', NULL),
	('6f9904b77711d335-1', 1803415666167803, 'NrgTrade', '1199010200', 'commercial', 'sale', '1199010200', '별뜰동', '*', NULL, NULL, DEFAULT, DEFAULT, '2013-04-19', 9240000000, NULL, 1621.5, 563, NULL, NULL, NULL, NULL, 1999, '제2종근린생활', '일반상업지역', NULL, '별뜰로', '25m이상', NULL, NULL, NULL, NULL, NULL, NULL, false, false, false, NULL, '2027-01-06', '2013-04-19', NULL),
	('eaeea1233f26b706-1', 104111265861289, 'NrgTrade', '1199010200', 'commercial', 'sale', '1199010200', '별뜰동', '*', NULL, NULL, DEFAULT, DEFAULT, '2013-12-12', 10700000000, NULL, 1621.5, 563, NULL, NULL, NULL, NULL, 1999, '제2종근린생활', '일반상업지역', NULL, '별뜰로', '25m이상', NULL, NULL, NULL, NULL, NULL, NULL, false, false, false, NULL, '2027-01-06', '2013-12-12', NULL),
	('b17e4d4a7e35a2ec-1', 3085713597690866, 'RHRent', '1199010200', 'villa', 'jeonse', '1199010200', '별뜰동', '63-5', NULL, '100630005', DEFAULT, DEFAULT, '2017-11-04', 165000000, NULL, 47.2, NULL, NULL, 1, NULL, '해밀하우스', 1993, NULL, NULL, NULL, '하늬로17길', NULL, '2017-12', '2019-12', false, NULL, NULL, NULL, false, NULL, false, NULL, '2027-01-06', '2017-11-04', NULL),
	('6af8761fcd7920f7-1', 3367444273573698, 'RHTrade', '1199010200', 'villa', 'sale', '1199010200', '별뜰동', '63-5', NULL, '100630005', DEFAULT, DEFAULT, '2019-08-30', 288000000, NULL, 47.2, NULL, 35.56, 1, NULL, '해밀하우스', 1993, NULL, NULL, NULL, '하늬로17길', NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, false, NULL, '2027-01-06', '2019-08-30', NULL),
	('ade8e12b1492b46d-1', 117057591131386, 'RHRent', '1199010200', 'villa', 'jeonse', '1199010200', '별뜰동', '63-5', NULL, '100630005', DEFAULT, DEFAULT, '2023-05-17', 210000000, NULL, 47.2, NULL, NULL, 1, NULL, '해밀하우스', 1993, NULL, NULL, NULL, '하늬로17길', NULL, '2023-06', '2025-06', false, NULL, NULL, NULL, false, NULL, false, NULL, '2027-01-06', '2023-05-17', NULL),
	('7996c3000acc479a-1', 2816718259993327, 'NrgTrade', '1199010200', 'commercial', 'sale', '1199010200', '별뜰동', '*', NULL, NULL, DEFAULT, DEFAULT, '2024-12-13', 20800000000, NULL, 1621.5, 563, NULL, NULL, NULL, NULL, 1999, '제2종근린생활', '일반상업지역', NULL, '별뜰로', '25m이상', NULL, NULL, NULL, NULL, NULL, NULL, false, false, true, '2025-02-10', '2027-01-06', '2024-12-13', NULL),
	('6105941a36ba3eeb-1', 3042502395332620, 'NrgTrade', '1199010200', 'commercial', 'sale', '1199010200', '별뜰동', '*', NULL, NULL, DEFAULT, DEFAULT, '2024-12-20', 21100000000, NULL, 1621.5, 563, NULL, NULL, NULL, NULL, 1999, '제2종근린생활', '일반상업지역', NULL, '별뜰로', '25m이상', NULL, NULL, NULL, NULL, NULL, NULL, false, false, false, NULL, '2027-01-06', '2024-12-20', NULL),
	('f0de04faf28b87b6-1', 1518833347331261, 'RHTrade', '1199010200', 'villa', 'sale', '1199010200', '별뜰동', '63-5', NULL, '100630005', DEFAULT, DEFAULT, '2025-08-13', 528000000, NULL, 47.2, NULL, 35.56, 1, NULL, '해밀하우스', 1993, NULL, NULL, NULL, '하늬로17길', NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, true, '2025-09-10', '2027-01-06', '2025-08-13', NULL),
	('aac36534a33097d9-1', 1548111501850578, 'RHTrade', '1199010200', 'villa', 'sale', '1199010200', '별뜰동', '63-5', NULL, '100630005', DEFAULT, DEFAULT, '2026-05-14', 532000000, NULL, 40.59, NULL, 30.58, 3, NULL, '해밀하우스', 1993, NULL, NULL, NULL, '하늬로17길', NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, false, false, NULL, '2027-01-06', '2026-05-14', NULL),
	('13a603eb0ca27857-1', 1961162563199810, 'LandTrade', '1199010300', 'land', 'sale', '1199010300', '해솔동', '1**', NULL, NULL, DEFAULT, DEFAULT, '2016-02-26', 647000000, NULL, 239.5, 239.5, NULL, NULL, NULL, NULL, NULL, NULL, '제1종일반주거지역', '대', NULL, '8m미만', NULL, NULL, NULL, NULL, NULL, NULL, false, false, false, NULL, '2027-01-06', '2016-02-26', NULL),
	('0201188bfce9ecef-1', 5645743235211, 'NrgTrade', '1199010500', 'commercial', 'sale', '1199010500', '여울동', '2**', NULL, NULL, DEFAULT, DEFAULT, '2017-05-22', 1910000000, NULL, 345.51, 306, NULL, NULL, NULL, NULL, 1985, '제2종근린생활', '제2종일반주거지역', NULL, '산다라중앙로', '25m미만', NULL, NULL, NULL, NULL, NULL, NULL, false, false, false, NULL, '2027-01-06', '2017-05-22', NULL);
INSERT INTO public.dong_summary VALUES
	('1199010100', 3025, 2520, 3506, 59, 2115, 1282, 109, 109, 1237, '2027-01-04', '0101000020E61000001FBC6D2029BE5F4013149E5AEBC84240'),
	('1199010300', 1220, 1031, 2621, 30, 2064, 519, 38, 38, 504, '2027-01-03', '0101000020E610000066669BDA37BF5F4068F413EA30C94240'),
	('1199010600', 449, 383, 2123, 33, 1873, 238, 12, 12, 172, '2027-01-04', '0101000020E6100000A72A902B4CBF5F40A0F9A40F5FC84240'),
	('1199010200', 1281, 900, 1786, 22, 1243, 461, 82, 82, 452, '2027-01-04', '0101000020E61000004CD3647BBCBE5F403D9F47F1FCC84240'),
	('1199010400', 1526, 1332, 3247, 32, 2523, 685, 39, 39, 639, '2027-01-04', '0101000020E610000024324C530ABE5F40E663FCD6D5C74240'),
	('1199010500', 1413, 1227, 4606, 56, 3967, 604, 35, 35, 554, '2027-01-02', '0101000020E6100000C557CA8ABFBE5F40B628911D0EC84240');
INSERT INTO public.land_fact VALUES
	('1199010100100330003', '20260120261226대', '20260120261226138.1', '20260120261226제2종일반주거지역', '20260120261226', '20260120261226단독', '20260120261226평지', '20260120261226사다리형', '202601202612268'),
	('1199010200100030001', '20260120261226대', '20260120261226563', '20260120261226일반상업지역', '20260120261226', '20260120261226상업용', '20260120261226평지', '20260120261226사다리형', '202601202612261'),
	('1199010200100630005', '20260120261226대', '20260120261226198.4', '20260120261226제2종일반주거지역', '20260120261226', '20260120261226다세대', '20260120261226평지', '20260120261226사다리형', '2026012026122610');
INSERT INTO public.land_permit VALUES
	('11990', '달내동', '100760000', '2026-01-16', 1),
	('11990', '달내동', '100760000', '2026-02-07', 1);
INSERT INTO public.land_plan VALUES
	('1199010100100330003', 'UDT100', 'inside', '정비구역', false, '2026-12-26'),
	('1199010100100330003', 'UQA122', 'inside', '제2종일반주거지역', false, '2026-12-26'),
	('1199010200100030001', 'UQA220', 'inside', '일반상업지역', false, '2026-12-26'),
	('1199010200100030001', 'UQF120', 'partlyInside', '시가지경관지구', false, '2026-12-26'),
	('1199010200100030001', 'UQQ300', 'inside', '지구단위계획구역', false, '2026-12-26'),
	('1199010200100030001', 'UQS116', 'adjoining', '대로3류(폭 25M~30M)', false, '2026-12-26'),
	('1199010200100630005', 'UDT100', 'inside', '정비구역', false, '2026-12-26'),
	('1199010200100630005', 'UQA122', 'inside', '제2종일반주거지역', false, '2026-12-26');
INSERT INTO public.land_price VALUES
	('1199010100100330003', 2017, 1, 2950000, '2026-12-26', true),
	('1199010100100330003', 2018, 1, 3320000, '2026-12-26', true),
	('1199010100100330003', 2019, 1, 3770000, '2026-12-26', true),
	('1199010100100330003', 2020, 1, 4200000, '2026-12-26', true),
	('1199010100100330003', 2021, 1, 4880000, '2026-12-26', true),
	('1199010100100330003', 2022, 1, 5600000, '2026-12-26', true),
	('1199010100100330003', 2023, 1, 5210000, '2026-12-26', true),
	('1199010100100330003', 2024, 1, 5060000, '2026-12-26', true),
	('1199010100100330003', 2025, 1, 5250000, '2026-12-26', true),
	('1199010100100330003', 2026, 1, 5570000, '2026-12-26', true),
	('1199010200100030001', 2017, 1, 11000000, '2026-12-26', true),
	('1199010200100030001', 2018, 1, 12400000, '2026-12-26', true),
	('1199010200100030001', 2019, 1, 14100000, '2026-12-26', true),
	('1199010200100030001', 2020, 1, 15700000, '2026-12-26', true),
	('1199010200100030001', 2021, 1, 18300000, '2026-12-26', true),
	('1199010200100030001', 2022, 1, 21000000, '2026-12-26', true),
	('1199010200100030001', 2023, 1, 19500000, '2026-12-26', true),
	('1199010200100030001', 2024, 1, 18900000, '2026-12-26', true),
	('1199010200100030001', 2025, 1, 19600000, '2026-12-26', true),
	('1199010200100030001', 2026, 1, 20900000, '2026-12-26', true),
	('1199010200100630005', 2017, 1, 3510000, '2026-12-26', true),
	('1199010200100630005', 2018, 1, 3950000, '2026-12-26', true),
	('1199010200100630005', 2019, 1, 4490000, '2026-12-26', true),
	('1199010200100630005', 2020, 1, 5000000, '2026-12-26', true),
	('1199010200100630005', 2021, 1, 5810000, '2026-12-26', true),
	('1199010200100630005', 2022, 1, 6670000, '2026-12-26', true),
	('1199010200100630005', 2023, 1, 6200000, '2026-12-26', true),
	('1199010200100630005', 2024, 1, 6020000, '2026-12-26', true),
	('1199010200100630005', 2025, 1, 6250000, '2026-12-26', true),
	('1199010200100630005', 2026, 1, 6640000, '2026-12-26', true);
INSERT INTO public.marker VALUES
	('1199010100100330003', true, '8102bc402f47', '0101000020E6100000A38FF98040BE5F40F65FE7A6CDC84240', 126.972687, 37.568776, '{"type":"Feature","geometry":{"type":"Point","coordinates":[126.972687,37.568776]},"properties":{"pnu":"1199010100100330003","zoneId":"8102bc402f47","contractDate":"2019-12-15","dealType":"sale","propertyType":"detached","priceWon":1320000000,"count":2,"canceled":false,"confirmedAt":"2019-12-15"}}'),
	('1199010200100030001', true, NULL, '0101000020E6100000FE0A992B83BE5F40EB54F99E91C84240', 126.976756, 37.566944, '{"type":"Feature","geometry":{"type":"Point","coordinates":[126.976756,37.566944]},"properties":{"pnu":"1199010200100030001","zoneId":null,"contractDate":"2024-12-20","dealType":"sale","propertyType":"commercial","priceWon":21100000000,"count":4,"canceled":false,"confirmedAt":"2024-12-20"}}'),
	('1199010200100630005', true, '28fe57b7d543', '0101000020E6100000D05FE811A3BE5F40452BF702B3C84240', 126.978703, 37.567963, '{"type":"Feature","geometry":{"type":"Point","coordinates":[126.978703,37.567963]},"properties":{"pnu":"1199010200100630005","zoneId":"28fe57b7d543","contractDate":"2026-05-14","dealType":"sale","propertyType":"villa","priceWon":532000000,"count":4,"canceled":false,"confirmedAt":"2026-05-14"}}'),
	('1199010100100330003', false, '8102bc402f47', '0101000020E6100000A38FF98040BE5F40F65FE7A6CDC84240', 126.972687, 37.568776, '{"type":"Feature","geometry":{"type":"Point","coordinates":[126.972687,37.568776]},"properties":{"pnu":"1199010100100330003","zoneId":"8102bc402f47","contractDate":"2019-12-15","dealType":"sale","propertyType":"detached","priceWon":1320000000,"count":2,"canceled":false,"confirmedAt":"2019-12-15"}}'),
	('1199010200100030001', false, NULL, '0101000020E6100000FE0A992B83BE5F40EB54F99E91C84240', 126.976756, 37.566944, '{"type":"Feature","geometry":{"type":"Point","coordinates":[126.976756,37.566944]},"properties":{"pnu":"1199010200100030001","zoneId":null,"contractDate":"2024-12-20","dealType":"sale","propertyType":"commercial","priceWon":21100000000,"count":4,"canceled":false,"confirmedAt":"2024-12-20"}}'),
	('1199010200100630005', false, '28fe57b7d543', '0101000020E6100000D05FE811A3BE5F40452BF702B3C84240', 126.978703, 37.567963, '{"type":"Feature","geometry":{"type":"Point","coordinates":[126.978703,37.567963]},"properties":{"pnu":"1199010200100630005","zoneId":"28fe57b7d543","contractDate":"2026-05-14","dealType":"sale","propertyType":"villa","priceWon":532000000,"count":6,"canceled":false,"confirmedAt":"2026-05-14"}}');
INSERT INTO public.marker_summary VALUES
	(126.972687, 37.568776, 'detached', 'sale', 1, 82561, '2013-01-08', 2013, '1199010100100330003', '8102bc402f47', '0101000020E6100000A38FF98040BE5F40F65FE7A6CDC84240', '1,"contractDate":"2013-01-08","dealType":"sale","propertyType":"detached","priceWon":554000000'),
	(126.972687, 37.568776, 'detached', 'sale', 1, 87625, '2019-12-15', 2019, '1199010100100330003', '8102bc402f47', '0101000020E6100000A38FF98040BE5F40F65FE7A6CDC84240', '1,"contractDate":"2019-12-15","dealType":"sale","propertyType":"detached","priceWon":1320000000'),
	(126.976756, 37.566944, 'commercial', 'sale', 2, 83237, '2013-12-12', 2013, '1199010200100030001', NULL, '0101000020E6100000FE0A992B83BE5F40EB54F99E91C84240', '1,"contractDate":"2013-12-12","dealType":"sale","propertyType":"commercial","priceWon":10700000000'),
	(126.976756, 37.566944, 'commercial', 'sale', 2, 91289, '2024-12-20', 2024, '1199010200100030001', NULL, '0101000020E6100000FE0A992B83BE5F40EB54F99E91C84240', '1,"contractDate":"2024-12-20","dealType":"sale","propertyType":"commercial","priceWon":21100000000'),
	(126.978703, 37.567963, 'villa', 'sale', 1, 79169, '2008-05-18', 2008, '1199010200100630005', '28fe57b7d543', '0101000020E6100000D05FE811A3BE5F40452BF702B3C84240', '1,"contractDate":"2008-05-18","dealType":"sale","propertyType":"villa","priceWon":138000000'),
	(126.978703, 37.567963, 'villa', 'sale', 1, 87411, '2019-08-30', 2019, '1199010200100630005', '28fe57b7d543', '0101000020E6100000D05FE811A3BE5F40452BF702B3C84240', '1,"contractDate":"2019-08-30","dealType":"sale","propertyType":"villa","priceWon":288000000'),
	(126.978703, 37.567963, 'villa', 'sale', 1, 91760, '2025-08-13', 2025, '1199010200100630005', '28fe57b7d543', '0101000020E6100000D05FE811A3BE5F40452BF702B3C84240', '0,"contractDate":"2025-08-13","priceTag":"canceled","dealType":"sale","propertyType":"villa","priceWon":528000000'),
	(126.978703, 37.567963, 'villa', 'sale', 1, 92309, '2026-05-14', 2026, '1199010200100630005', '28fe57b7d543', '0101000020E6100000D05FE811A3BE5F40452BF702B3C84240', '1,"contractDate":"2026-05-14","dealType":"sale","propertyType":"villa","priceWon":532000000'),
	(126.978703, 37.567963, 'villa', 'jeonse', 1, 86083, '2017-11-04', 2017, '1199010200100630005', '28fe57b7d543', '0101000020E6100000D05FE811A3BE5F40452BF702B3C84240', '1,"contractDate":"2017-11-04","dealType":"jeonse","propertyType":"villa","priceWon":165000000'),
	(126.978703, 37.567963, 'villa', 'jeonse', 1, 90123, '2023-05-17', 2023, '1199010200100630005', '28fe57b7d543', '0101000020E6100000D05FE811A3BE5F40452BF702B3C84240', '1,"contractDate":"2023-05-17","dealType":"jeonse","propertyType":"villa","priceWon":210000000');
INSERT INTO public.parcel VALUES
	('1199010100100330003', '0101000020E61000006D1B197F40BE5F408C1FBEA7CDC84240', NULL, '대', 138.1, true, '제2종일반주거지역', NULL, '단독', '평지', '사다리형', 8, 5570000, 5, '81ddb4e6a300b85379a2', '1969-02-12', 'house', false, '0103000020E610000001000000070000003553B5383EBE5F4051F39F7FCCC842407FA20D1B40BE5F40557C8D6ECEC8424039328FFC41BE5F409BC6F65AD0C8424074BD6DA642BE5F40B584C65DCEC842407A3E5EA340BE5F4063BAB5F1CCC84240ECFF779F3EBE5F407B30CE84CBC842403553B5383EBE5F4051F39F7FCCC84240'),
	('1199010200100030001', '0101000020E6100000442CC62A83BE5F4009B3BFA291C84240', NULL, '대', 563, true, '일반상업지역', NULL, '상업용', '평지', '사다리형', 1, 20900000, 0.8, 'cbffc4d923e26afe26e4', '1999-09-24', 'retail', false, '0103000020E61000000100000009000000BEAE152381BE5F4096EE096D94C84240755204DD83BE5F4078A74C7B94C842400E982C9386BE5F40545BA09394C842409F55B0D785BE5F40341B649291C84240DA14D91885BE5F40A49AFE918EC84240F303577982BE5F403483F8C08EC8424059D537D57FBE5F40BD6603FA8EC842403541D47D80BE5F40DE4A1BB391C84240BEAE152381BE5F4096EE096D94C84240'),
	('1199010200100630005', '0101000020E6100000B8A40014A3BE5F4087EC7200B3C84240', NULL, '대', 198.4, true, '제2종일반주거지역', NULL, '다세대', '평지', '사다리형', 10, 6640000, 0.8, '93e385a1d1a4b50b7c82', '1993-05-07', 'multiUnit', false, '0103000020E6100000010000000700000034643C4AA5BE5F40741F251BB4C84240B7BBBD5AA4BE5F407C8CA83FB1C84240E3FB8799A2BE5F4034226294B1C84240859D62D5A0BE5F409AB9C0E5B1C842400274F3E8A1BE5F407A3881E9B4C84240945BA49AA3BE5F4022AB0084B4C8424034643C4AA5BE5F40741F251BB4C84240');
INSERT INTO public.parcel_source VALUES
	('1199010100100330003', '0103000020E610000001000000070000003553B5383EBE5F4051F39F7FCCC842407FA20D1B40BE5F40557C8D6ECEC8424039328FFC41BE5F409BC6F65AD0C8424074BD6DA642BE5F40B584C65DCEC842407A3E5EA340BE5F4063BAB5F1CCC84240ECFF779F3EBE5F407B30CE84CBC842403553B5383EBE5F4051F39F7FCCC84240', '0101000020E61000006D1B197F40BE5F408C1FBEA7CDC84240', '2026-12-26', '2026-12-26', NULL),
	('1199010200100030001', '0103000020E61000000100000009000000BEAE152381BE5F4096EE096D94C84240755204DD83BE5F4078A74C7B94C842400E982C9386BE5F40545BA09394C842409F55B0D785BE5F40341B649291C84240DA14D91885BE5F40A49AFE918EC84240F303577982BE5F403483F8C08EC8424059D537D57FBE5F40BD6603FA8EC842403541D47D80BE5F40DE4A1BB391C84240BEAE152381BE5F4096EE096D94C84240', '0101000020E6100000442CC62A83BE5F4009B3BFA291C84240', '2026-12-26', '2026-12-26', NULL),
	('1199010200100630005', '0103000020E6100000010000000700000034643C4AA5BE5F40741F251BB4C84240B7BBBD5AA4BE5F407C8CA83FB1C84240E3FB8799A2BE5F4034226294B1C84240859D62D5A0BE5F409AB9C0E5B1C842400274F3E8A1BE5F407A3881E9B4C84240945BA49AA3BE5F4022AB0084B4C8424034643C4AA5BE5F40741F251BB4C84240', '0101000020E6100000B8A40014A3BE5F4087EC7200B3C84240', '2026-12-26', '2026-12-26', NULL);
INSERT INTO public.parcel_zone VALUES
	('1199010100100330003', '8102bc402f47', true),
	('1199010200100630005', '28fe57b7d543', true);
INSERT INTO public.plan_name VALUES
	('UDT100', '정비구역'),
	('UOA120', '상대보호구역'),
	('UQA121', '제1종일반주거지역'),
	('UQA122', '제2종일반주거지역'),
	('UQA123', '제3종일반주거지역'),
	('UQA130', '준주거지역'),
	('UQA220', '일반상업지역'),
	('UQA330', '준공업지역'),
	('UQA430', '자연녹지지역'),
	('UQF120', '시가지경관지구'),
	('UQQ300', '지구단위계획구역'),
	('UQQ600', '토지거래계약에관한허가구역'),
	('UQS116', '대로3류(폭 25M~30M)');
INSERT INTO public.publication VALUES
	(true, '5246602c-b24f-4759-9351-7c24d32fd64b', '2027-01-09 12:33:17.80786+00', false);
INSERT INTO public.region VALUES
	('1100000000', '서울특별시', '서울특별시', NULL, NULL, false),
	('1199000000', '서울특별시 가온구', '서울특별시', '가온구', NULL, false),
	('1199010100', '서울특별시 가온구 솔재동', '서울특별시', '가온구', '솔재동', false),
	('1199010200', '서울특별시 가온구 별뜰동', '서울특별시', '가온구', '별뜰동', false),
	('1199010300', '서울특별시 가온구 해솔동', '서울특별시', '가온구', '해솔동', false),
	('1199010400', '서울특별시 가온구 달내동', '서울특별시', '가온구', '달내동', false),
	('1199010500', '서울특별시 가온구 여울동', '서울특별시', '가온구', '여울동', false),
	('1199010600', '서울특별시 가온구 새결동', '서울특별시', '가온구', '새결동', false);
INSERT INTO public.region_source VALUES
	('1100000000', '서울특별시', 2, false, NULL),
	('1199000000', '서울특별시 가온구', 2, false, NULL),
	('1199010100', '서울특별시 가온구 솔재동', 2, false, NULL),
	('1199010200', '서울특별시 가온구 별뜰동', 2, false, NULL),
	('1199010300', '서울특별시 가온구 해솔동', 2, false, NULL),
	('1199010400', '서울특별시 가온구 달내동', 2, false, NULL),
	('1199010500', '서울특별시 가온구 여울동', 2, false, NULL),
	('1199010600', '서울특별시 가온구 새결동', 2, false, NULL);
INSERT INTO public.rent_figure VALUES
	('가온구청역', '2025-Q3', 0, 80000, '2026-09-30'),
	('가온구청역', '2025-Q4', 0, 80600, '2026-09-30');
INSERT INTO public.search_entry VALUES
	('building', -1355, 'goalfgkdntm gagdt', '1199010200100630005', '해밀하우스', '{^go,goa,alfg,gkd,dnt,goalfg,alfgkd,gkdnt," ga"," gag"," gagd"}'),
	('roadAddress', 0, 'gksmlfh17rlf gsf17r 7-0', '1199010200100630005', '하늬로17길 7', '{}'),
	('roadAddress', 0, 'qufEmffh qEf 292-0', '1199010200100030001', '별뜰로 292', '{}'),
	('roadAddress', 0, 'smfthffh2rlf stf2r 7-0', '1199010100100330003', '늘솔로2길 7', '{}'),
	('zone', -4237, 'qufEmf1 qE1', '28fe57b7d543', '별뜰1', '{^qu,qufE,Emf1,qufEmf1," qE"," qE1"}'),
	('zone', -4235, 'qufEmf1rndur qE1rd', '28fe57b7d543', '별뜰1', '{^qu,qufE,Emf1,1r,rnd,qufEmf1,Emf1r,1rnd," qE"," qE1"," qE1r"}'),
	('zone', -4234, 'qufEmfcodnadlems qEcdde', '28fe57b7d543', '별뜰1', '{^qu,qufE,Emfc,cod,dnad,dle,qufEmfc,Emfcod,codnad,dnadle," qE"," qEc"," qEcd"}'),
	('zone', -4232, 'qufEmfcodnadlemsrndur qEcdderd', '28fe57b7d543', '별뜰1', '{^qu,qufE,Emfc,cod,dnad,dle,emsr,rnd,qufEmfc,Emfcod,codnad,dnadle,dlemsr,emsrnd," qE"," qEc"," qEcd"}'),
	('zone', -4237, 'thfwo2 tw2', '8102bc402f47', '솔재2', '{^th,thfw,wo2,thfwo2," tw"," tw2"}'),
	('zone', -4235, 'thfwo2rndur tw2rd', '8102bc402f47', '솔재2', '{^th,thfw,wo2,2r,rnd,thfwo2,wo2r,2rnd," tw"," tw2"," tw2r"}'),
	('zone', -4233, 'thfwoemfapEmffkdhs tweaEfd', '8102bc402f47', '솔재2', '{^th,thfw,woe,emfa,apE,Emff,fkd,thfwoe,woemfa,emfapE,apEmff,Emffkd," tw"," twe"," twea"}'),
	('zone', -4231, 'thfwoemfapEmffkdhsrndur tweaEfdrd', '8102bc402f47', '솔재2', '{^th,thfw,woe,emfa,apE,Emff,fkd,dhsr,rnd,thfwoe,woemfa,emfapE,apEmff,Emffkd,fkdhsr,dhsrnd," tw"," twe"," twea"}');
INSERT INTO public.search_gram VALUES
	('building', -1355, ' ga', 'goalfgkdntm gagdt', '1199010200100630005'),
	('building', -1355, ' gag', 'goalfgkdntm gagdt', '1199010200100630005'),
	('building', -1355, ' gagd', 'goalfgkdntm gagdt', '1199010200100630005'),
	('building', -1355, '^go', 'goalfgkdntm gagdt', '1199010200100630005'),
	('building', -1355, 'alfg', 'goalfgkdntm gagdt', '1199010200100630005'),
	('building', -1355, 'alfgkd', 'goalfgkdntm gagdt', '1199010200100630005'),
	('building', -1355, 'dnt', 'goalfgkdntm gagdt', '1199010200100630005'),
	('building', -1355, 'gkd', 'goalfgkdntm gagdt', '1199010200100630005'),
	('building', -1355, 'gkdnt', 'goalfgkdntm gagdt', '1199010200100630005'),
	('building', -1355, 'goa', 'goalfgkdntm gagdt', '1199010200100630005'),
	('building', -1355, 'goalfg', 'goalfgkdntm gagdt', '1199010200100630005'),
	('zone', -4237, ' qE', 'qufEmf1 qE1', '28fe57b7d543'),
	('zone', -4235, ' qE', 'qufEmf1rndur qE1rd', '28fe57b7d543'),
	('zone', -4234, ' qE', 'qufEmfcodnadlems qEcdde', '28fe57b7d543'),
	('zone', -4232, ' qE', 'qufEmfcodnadlemsrndur qEcdderd', '28fe57b7d543'),
	('zone', -4237, ' qE1', 'qufEmf1 qE1', '28fe57b7d543'),
	('zone', -4235, ' qE1', 'qufEmf1rndur qE1rd', '28fe57b7d543'),
	('zone', -4235, ' qE1r', 'qufEmf1rndur qE1rd', '28fe57b7d543'),
	('zone', -4234, ' qEc', 'qufEmfcodnadlems qEcdde', '28fe57b7d543'),
	('zone', -4232, ' qEc', 'qufEmfcodnadlemsrndur qEcdderd', '28fe57b7d543'),
	('zone', -4234, ' qEcd', 'qufEmfcodnadlems qEcdde', '28fe57b7d543'),
	('zone', -4232, ' qEcd', 'qufEmfcodnadlemsrndur qEcdderd', '28fe57b7d543'),
	('zone', -4237, ' tw', 'thfwo2 tw2', '8102bc402f47'),
	('zone', -4235, ' tw', 'thfwo2rndur tw2rd', '8102bc402f47'),
	('zone', -4233, ' tw', 'thfwoemfapEmffkdhs tweaEfd', '8102bc402f47'),
	('zone', -4231, ' tw', 'thfwoemfapEmffkdhsrndur tweaEfdrd', '8102bc402f47'),
	('zone', -4237, ' tw2', 'thfwo2 tw2', '8102bc402f47'),
	('zone', -4235, ' tw2', 'thfwo2rndur tw2rd', '8102bc402f47'),
	('zone', -4235, ' tw2r', 'thfwo2rndur tw2rd', '8102bc402f47'),
	('zone', -4233, ' twe', 'thfwoemfapEmffkdhs tweaEfd', '8102bc402f47'),
	('zone', -4231, ' twe', 'thfwoemfapEmffkdhsrndur tweaEfdrd', '8102bc402f47'),
	('zone', -4233, ' twea', 'thfwoemfapEmffkdhs tweaEfd', '8102bc402f47'),
	('zone', -4231, ' twea', 'thfwoemfapEmffkdhsrndur tweaEfdrd', '8102bc402f47'),
	('zone', -4235, '1r', 'qufEmf1rndur qE1rd', '28fe57b7d543'),
	('zone', -4235, '1rnd', 'qufEmf1rndur qE1rd', '28fe57b7d543'),
	('zone', -4235, '2r', 'thfwo2rndur tw2rd', '8102bc402f47'),
	('zone', -4235, '2rnd', 'thfwo2rndur tw2rd', '8102bc402f47'),
	('zone', -4237, 'Emf1', 'qufEmf1 qE1', '28fe57b7d543'),
	('zone', -4235, 'Emf1', 'qufEmf1rndur qE1rd', '28fe57b7d543'),
	('zone', -4235, 'Emf1r', 'qufEmf1rndur qE1rd', '28fe57b7d543'),
	('zone', -4234, 'Emfc', 'qufEmfcodnadlems qEcdde', '28fe57b7d543'),
	('zone', -4232, 'Emfc', 'qufEmfcodnadlemsrndur qEcdderd', '28fe57b7d543'),
	('zone', -4234, 'Emfcod', 'qufEmfcodnadlems qEcdde', '28fe57b7d543'),
	('zone', -4232, 'Emfcod', 'qufEmfcodnadlemsrndur qEcdderd', '28fe57b7d543'),
	('zone', -4233, 'Emff', 'thfwoemfapEmffkdhs tweaEfd', '8102bc402f47'),
	('zone', -4231, 'Emff', 'thfwoemfapEmffkdhsrndur tweaEfdrd', '8102bc402f47'),
	('zone', -4233, 'Emffkd', 'thfwoemfapEmffkdhs tweaEfd', '8102bc402f47'),
	('zone', -4231, 'Emffkd', 'thfwoemfapEmffkdhsrndur tweaEfdrd', '8102bc402f47'),
	('zone', -4237, '^qu', 'qufEmf1 qE1', '28fe57b7d543'),
	('zone', -4235, '^qu', 'qufEmf1rndur qE1rd', '28fe57b7d543'),
	('zone', -4234, '^qu', 'qufEmfcodnadlems qEcdde', '28fe57b7d543'),
	('zone', -4232, '^qu', 'qufEmfcodnadlemsrndur qEcdderd', '28fe57b7d543'),
	('zone', -4237, '^th', 'thfwo2 tw2', '8102bc402f47'),
	('zone', -4235, '^th', 'thfwo2rndur tw2rd', '8102bc402f47'),
	('zone', -4233, '^th', 'thfwoemfapEmffkdhs tweaEfd', '8102bc402f47'),
	('zone', -4231, '^th', 'thfwoemfapEmffkdhsrndur tweaEfdrd', '8102bc402f47'),
	('zone', -4233, 'apE', 'thfwoemfapEmffkdhs tweaEfd', '8102bc402f47'),
	('zone', -4231, 'apE', 'thfwoemfapEmffkdhsrndur tweaEfdrd', '8102bc402f47'),
	('zone', -4233, 'apEmff', 'thfwoemfapEmffkdhs tweaEfd', '8102bc402f47'),
	('zone', -4231, 'apEmff', 'thfwoemfapEmffkdhsrndur tweaEfdrd', '8102bc402f47'),
	('zone', -4234, 'cod', 'qufEmfcodnadlems qEcdde', '28fe57b7d543'),
	('zone', -4232, 'cod', 'qufEmfcodnadlemsrndur qEcdderd', '28fe57b7d543'),
	('zone', -4234, 'codnad', 'qufEmfcodnadlems qEcdde', '28fe57b7d543'),
	('zone', -4232, 'codnad', 'qufEmfcodnadlemsrndur qEcdderd', '28fe57b7d543'),
	('zone', -4231, 'dhsr', 'thfwoemfapEmffkdhsrndur tweaEfdrd', '8102bc402f47'),
	('zone', -4231, 'dhsrnd', 'thfwoemfapEmffkdhsrndur tweaEfdrd', '8102bc402f47'),
	('zone', -4234, 'dle', 'qufEmfcodnadlems qEcdde', '28fe57b7d543'),
	('zone', -4232, 'dle', 'qufEmfcodnadlemsrndur qEcdderd', '28fe57b7d543'),
	('zone', -4232, 'dlemsr', 'qufEmfcodnadlemsrndur qEcdderd', '28fe57b7d543'),
	('zone', -4234, 'dnad', 'qufEmfcodnadlems qEcdde', '28fe57b7d543'),
	('zone', -4232, 'dnad', 'qufEmfcodnadlemsrndur qEcdderd', '28fe57b7d543'),
	('zone', -4234, 'dnadle', 'qufEmfcodnadlems qEcdde', '28fe57b7d543'),
	('zone', -4232, 'dnadle', 'qufEmfcodnadlemsrndur qEcdderd', '28fe57b7d543'),
	('zone', -4233, 'emfa', 'thfwoemfapEmffkdhs tweaEfd', '8102bc402f47'),
	('zone', -4231, 'emfa', 'thfwoemfapEmffkdhsrndur tweaEfdrd', '8102bc402f47'),
	('zone', -4233, 'emfapE', 'thfwoemfapEmffkdhs tweaEfd', '8102bc402f47'),
	('zone', -4231, 'emfapE', 'thfwoemfapEmffkdhsrndur tweaEfdrd', '8102bc402f47'),
	('zone', -4232, 'emsr', 'qufEmfcodnadlemsrndur qEcdderd', '28fe57b7d543'),
	('zone', -4232, 'emsrnd', 'qufEmfcodnadlemsrndur qEcdderd', '28fe57b7d543'),
	('zone', -4233, 'fkd', 'thfwoemfapEmffkdhs tweaEfd', '8102bc402f47'),
	('zone', -4231, 'fkd', 'thfwoemfapEmffkdhsrndur tweaEfdrd', '8102bc402f47'),
	('zone', -4231, 'fkdhsr', 'thfwoemfapEmffkdhsrndur tweaEfdrd', '8102bc402f47'),
	('zone', -4237, 'qufE', 'qufEmf1 qE1', '28fe57b7d543'),
	('zone', -4235, 'qufE', 'qufEmf1rndur qE1rd', '28fe57b7d543'),
	('zone', -4234, 'qufE', 'qufEmfcodnadlems qEcdde', '28fe57b7d543'),
	('zone', -4232, 'qufE', 'qufEmfcodnadlemsrndur qEcdderd', '28fe57b7d543'),
	('zone', -4237, 'qufEmf1', 'qufEmf1 qE1', '28fe57b7d543'),
	('zone', -4235, 'qufEmf1', 'qufEmf1rndur qE1rd', '28fe57b7d543'),
	('zone', -4234, 'qufEmfc', 'qufEmfcodnadlems qEcdde', '28fe57b7d543'),
	('zone', -4232, 'qufEmfc', 'qufEmfcodnadlemsrndur qEcdderd', '28fe57b7d543'),
	('zone', -4235, 'rnd', 'thfwo2rndur tw2rd', '8102bc402f47'),
	('zone', -4235, 'rnd', 'qufEmf1rndur qE1rd', '28fe57b7d543'),
	('zone', -4232, 'rnd', 'qufEmfcodnadlemsrndur qEcdderd', '28fe57b7d543'),
	('zone', -4231, 'rnd', 'thfwoemfapEmffkdhsrndur tweaEfdrd', '8102bc402f47'),
	('zone', -4237, 'thfw', 'thfwo2 tw2', '8102bc402f47'),
	('zone', -4235, 'thfw', 'thfwo2rndur tw2rd', '8102bc402f47'),
	('zone', -4233, 'thfw', 'thfwoemfapEmffkdhs tweaEfd', '8102bc402f47'),
	('zone', -4231, 'thfw', 'thfwoemfapEmffkdhsrndur tweaEfdrd', '8102bc402f47'),
	('zone', -4237, 'thfwo2', 'thfwo2 tw2', '8102bc402f47'),
	('zone', -4235, 'thfwo2', 'thfwo2rndur tw2rd', '8102bc402f47'),
	('zone', -4233, 'thfwoe', 'thfwoemfapEmffkdhs tweaEfd', '8102bc402f47'),
	('zone', -4231, 'thfwoe', 'thfwoemfapEmffkdhsrndur tweaEfdrd', '8102bc402f47'),
	('zone', -4237, 'wo2', 'thfwo2 tw2', '8102bc402f47'),
	('zone', -4235, 'wo2', 'thfwo2rndur tw2rd', '8102bc402f47'),
	('zone', -4235, 'wo2r', 'thfwo2rndur tw2rd', '8102bc402f47'),
	('zone', -4233, 'woe', 'thfwoemfapEmffkdhs tweaEfd', '8102bc402f47'),
	('zone', -4231, 'woe', 'thfwoemfapEmffkdhsrndur tweaEfdrd', '8102bc402f47'),
	('zone', -4233, 'woemfa', 'thfwoemfapEmffkdhs tweaEfd', '8102bc402f47'),
	('zone', -4231, 'woemfa', 'thfwoemfapEmffkdhsrndur tweaEfdrd', '8102bc402f47');
INSERT INTO public.search_region VALUES
	('1199000000', '{126.9629522,37.55774000000001,126.9935159,37.5750469}'),
	('1199010100', '{126.96310577774872,37.564665649999995,126.97830271757479,37.57459660000001}'),
	('1199010200', '{126.97624791896405,37.56588605,126.98466208438839,37.57488995}'),
	('1199010300', '{126.98320759967898,37.5675881,126.9932705100812,37.5750039}'),
	('1199010400', '{126.96300349619587,37.557867949999995,126.97523405739415,37.5653755}'),
	('1199010500', '{126.97408123014276,37.558196300000006,126.98546942078755,37.56713295000001}'),
	('1199010600', '{126.98499325104588,37.55936695,126.99323409332612,37.567712650000004}');
INSERT INTO public.shop VALUES
	('MA010111990100000137', '1199010200100030001', '윤슬커피', '카페', 'food', NULL, NULL, '서울특별시 가온구 별뜰로 292', '0101000020E61000008DC5803683BE5F40C1D54B9D91C84240', '2026-12-01', NULL);
INSERT INTO public.shop_listing VALUES
	('1199010300', '2026-12-01'),
	('1199010500', '2026-12-01'),
	('1199010100', '2026-12-01'),
	('1199010200', '2026-12-01'),
	('1199010400', '2026-12-01'),
	('1199010600', '2026-12-01');
INSERT INTO public.station VALUES
	('ca60a6fb13b8', '가온구청', '{2호선,5호선}', '0101000020E6100000BFB10C1673BE5F405365CEE968C84240', '{}'),
	('f30745f23c60', '달내', '{2호선}', '0101000020E6100000DE205A2BDABD5F4051FC732C4AC84240', '{}'),
	('9ea754940436', '별뜰', '{5호선}', '0101000020E6100000F14B58769CBE5F40E034D82F33C94240', '{}'),
	('6a6c2f6897fc', '새결', '{2호선}', '0101000020E6100000FCF8F0D107BF5F402A070EC3A2C84240', '{}'),
	('1491cd94541b', '여울나루', '{5호선}', '0101000020E610000010CEA78E55BE5F4064C0A3D7B0C74240', '{}');
INSERT INTO public.station_source VALUES
	('가온구청', '2호선', '', '-infinity', '0101000020E6100000BFB10C1673BE5F405365CEE968C84240'),
	('가온구청', '5호선', '', '-infinity', '0101000020E6100000BFB10C1673BE5F405365CEE968C84240'),
	('달내', '2호선', '', '-infinity', '0101000020E6100000DE205A2BDABD5F4051FC732C4AC84240'),
	('별뜰', '5호선', '', '-infinity', '0101000020E6100000F14B58769CBE5F40E034D82F33C94240'),
	('새결', '2호선', '', '-infinity', '0101000020E6100000FCF8F0D107BF5F402A070EC3A2C84240'),
	('여울나루', '5호선', '', '-infinity', '0101000020E610000010CEA78E55BE5F4064C0A3D7B0C74240');
INSERT INTO public.theme_case VALUES
	('c7dda4b3fc6f32b3-1', '1199010100100330003', 'exit', 'detached', 138.1, '2013-01-08', 554000000, 0, NULL, '2019-12-15', 1320000000, 766000000),
	('eaeea1233f26b706-1', '1199010200100030001', 'exit', 'commercial', 563, '2013-04-19', 9240000000, 0, NULL, '2013-12-12', 10700000000, 1460000000),
	('6105941a36ba3eeb-1', '1199010200100030001', 'exit', 'commercial', 563, '2013-12-12', 10700000000, 0, NULL, '2024-12-20', 21100000000, 10400000000);
INSERT INTO public.theme_case_year VALUES
	(2013, 'exit', 1),
	(2019, 'exit', 1),
	(2024, 'exit', 1);
INSERT INTO public.theme_point VALUES
	('1199010200100030001', 'food', '윤슬커피', 1, '0101000020E61000008DC5803683BE5F40C1D54B9D91C84240');
INSERT INTO public.unit VALUES
	('1e7f83451ea06e3d5494', '1199010200100630005', NULL, '해밀하우스', NULL, '301', 3, 47.2, 35.56, '[{"won": 189000000, "year": 2023}, {"won": 184000000, "year": 2024}, {"won": 190000000, "year": 2025}, {"won": 202000000, "year": 2026}]'),
	('d15cea82369224127d22', '1199010200100630005', NULL, '해밀하우스', NULL, '102', 1, 40.59, 30.58, '[{"won": 152000000, "year": 2023}, {"won": 147000000, "year": 2024}, {"won": 153000000, "year": 2025}, {"won": 162000000, "year": 2026}]'),
	('083685217df631087f27', '1199010200100630005', NULL, '해밀하우스', NULL, '302', 3, 40.59, 30.58, '[{"won": 162000000, "year": 2023}, {"won": 158000000, "year": 2024}, {"won": 164000000, "year": 2025}, {"won": 174000000, "year": 2026}]'),
	('5577479809da3b73b4d8', '1199010200100630005', NULL, '해밀하우스', NULL, '101', 1, 47.2, 35.56, '[{"won": 176000000, "year": 2023}, {"won": 171000000, "year": 2024}, {"won": 178000000, "year": 2025}, {"won": 189000000, "year": 2026}]'),
	('c5d956810c7141bfc41d', '1199010200100630005', NULL, '해밀하우스', NULL, '202', 2, 40.59, 30.58, '[{"won": 160000000, "year": 2023}, {"won": 155000000, "year": 2024}, {"won": 161000000, "year": 2025}, {"won": 171000000, "year": 2026}]'),
	('da53187c31b21fadd765', '1199010200100630005', NULL, '해밀하우스', NULL, '201', 2, 47.2, 35.56, '[{"won": 186000000, "year": 2023}, {"won": 180000000, "year": 2024}, {"won": 187000000, "year": 2025}, {"won": 199000000, "year": 2026}]');
INSERT INTO public.unit_price VALUES
	('1199010200100630005', '19e58e113e35c1c42808', 2023, 189000000, '2023-01-01'),
	('1199010200100630005', '19e58e113e35c1c42808', 2024, 184000000, '2024-01-01'),
	('1199010200100630005', '19e58e113e35c1c42808', 2025, 190000000, '2025-01-01'),
	('1199010200100630005', '19e58e113e35c1c42808', 2026, 202000000, '2026-01-01'),
	('1199010200100630005', '3afc128e8ed6ab2f51cf', 2023, 152000000, '2023-01-01'),
	('1199010200100630005', '3afc128e8ed6ab2f51cf', 2024, 147000000, '2024-01-01'),
	('1199010200100630005', '3afc128e8ed6ab2f51cf', 2025, 153000000, '2025-01-01'),
	('1199010200100630005', '3afc128e8ed6ab2f51cf', 2026, 162000000, '2026-01-01'),
	('1199010200100630005', '58cba578baaa4ac899c3', 2023, 162000000, '2023-01-01'),
	('1199010200100630005', '58cba578baaa4ac899c3', 2024, 158000000, '2024-01-01'),
	('1199010200100630005', '58cba578baaa4ac899c3', 2025, 164000000, '2025-01-01'),
	('1199010200100630005', '58cba578baaa4ac899c3', 2026, 174000000, '2026-01-01'),
	('1199010200100630005', '63869511783e5a6b8bd5', 2023, 176000000, '2023-01-01'),
	('1199010200100630005', '63869511783e5a6b8bd5', 2024, 171000000, '2024-01-01'),
	('1199010200100630005', '63869511783e5a6b8bd5', 2025, 178000000, '2025-01-01'),
	('1199010200100630005', '63869511783e5a6b8bd5', 2026, 189000000, '2026-01-01'),
	('1199010200100630005', '68cae7d6b515695ad980', 2023, 160000000, '2023-01-01'),
	('1199010200100630005', '68cae7d6b515695ad980', 2024, 155000000, '2024-01-01'),
	('1199010200100630005', '68cae7d6b515695ad980', 2025, 161000000, '2025-01-01'),
	('1199010200100630005', '68cae7d6b515695ad980', 2026, 171000000, '2026-01-01'),
	('1199010200100630005', 'cd8ecb0f8ec2aac9f82f', 2023, 186000000, '2023-01-01'),
	('1199010200100630005', 'cd8ecb0f8ec2aac9f82f', 2024, 180000000, '2024-01-01'),
	('1199010200100630005', 'cd8ecb0f8ec2aac9f82f', 2025, 187000000, '2025-01-01'),
	('1199010200100630005', 'cd8ecb0f8ec2aac9f82f', 2026, 199000000, '2026-01-01');
INSERT INTO public.unit_size VALUES
	('1199010200100630005', 47.2, NULL, 3, 35.56, 35.56, '[{"year": 2023, "lowWon": 176000000, "highWon": 189000000}, {"year": 2024, "lowWon": 171000000, "highWon": 184000000}, {"year": 2025, "lowWon": 178000000, "highWon": 190000000}, {"year": 2026, "lowWon": 189000000, "highWon": 202000000}]'),
	('1199010200100630005', 40.59, NULL, 3, 30.58, 30.58, '[{"year": 2023, "lowWon": 152000000, "highWon": 162000000}, {"year": 2024, "lowWon": 147000000, "highWon": 158000000}, {"year": 2025, "lowWon": 153000000, "highWon": 164000000}, {"year": 2026, "lowWon": 162000000, "highWon": 174000000}]');
INSERT INTO public.unit_source VALUES
	('1199010200100630005', '19e58e113e35c1c42808', 'prices', NULL, '1099100782101301', '해밀하우스', NULL, '301', NULL, 47.2, NULL, NULL, NULL, '2026-01-01'),
	('1199010200100630005', '1cff28249ca273b3e4a2', 'shares', NULL, NULL, '해밀하우스', NULL, '101', 1, NULL, 35.56, 198.4, false, '2026-12-26'),
	('1199010200100630005', '29b64ec6a1c14aa72f3a', 'shares', NULL, NULL, '해밀하우스', NULL, '301', 3, NULL, 35.56, 198.4, false, '2026-12-26'),
	('1199010200100630005', '3afc128e8ed6ab2f51cf', 'prices', NULL, '1099100782101102', '해밀하우스', NULL, '102', NULL, 40.59, NULL, NULL, NULL, '2026-01-01'),
	('1199010200100630005', '502eda20aea92789728d', 'shares', NULL, NULL, '해밀하우스', NULL, '202', 2, NULL, 30.58, 198.4, false, '2026-12-26'),
	('1199010200100630005', '58cba578baaa4ac899c3', 'prices', NULL, '1099100782101302', '해밀하우스', NULL, '302', NULL, 40.59, NULL, NULL, NULL, '2026-01-01'),
	('1199010200100630005', '63869511783e5a6b8bd5', 'prices', NULL, '1099100782101101', '해밀하우스', NULL, '101', NULL, 47.2, NULL, NULL, NULL, '2026-01-01'),
	('1199010200100630005', '68cae7d6b515695ad980', 'prices', NULL, '1099100782101202', '해밀하우스', NULL, '202', NULL, 40.59, NULL, NULL, NULL, '2026-01-01'),
	('1199010200100630005', '76456d5a16e53f3ce198', 'shares', NULL, NULL, '해밀하우스', NULL, '102', 1, NULL, 30.58, 198.4, false, '2026-12-26'),
	('1199010200100630005', 'afcb7039a3c57bbd83e4', 'shares', NULL, NULL, '해밀하우스', NULL, '302', 3, NULL, 30.58, 198.4, false, '2026-12-26'),
	('1199010200100630005', 'cd8ecb0f8ec2aac9f82f', 'prices', NULL, '1099100782101201', '해밀하우스', NULL, '201', NULL, 47.2, NULL, NULL, NULL, '2026-01-01'),
	('1199010200100630005', 'e543629562e5da2cd46a', 'shares', NULL, NULL, '해밀하우스', NULL, '201', 2, NULL, 35.56, 198.4, false, '2026-12-26');
INSERT INTO public.zone VALUES
	('28fe57b7d543', '별뜰1', '서울특별시', '가온구', '별뜰동', 'redevelopment', 'redevelopment', NULL, 'implementationApproved', 'active', DEFAULT, DEFAULT, '2025-01-06', 58054, DEFAULT, 1548, 934, 366, '{늘채움건설}', '{}', 'own row', '0101000020E6100000E4D2CD29A8BE5F409258F1CED1C84240', '[{"date": "2019-06-01", "stage": "designated", "source": "예시 자료", "noticeRef": "가온구 고시 제2019-76호"}, {"date": "2022-04-04", "stage": "association", "source": "예시 자료", "noticeRef": "가온구 고시 제2022-51호"}, {"date": "2025-01-06", "stage": "implementationApproved", "source": "예시 자료", "noticeRef": "가온구 고시 제2025-14호"}]', '{"address": "별뜰동 57-1", "sources": [{"asOf": "2026-12-26", "name": "예시 자료"}, {"asOf": "2026-12-26", "name": "서울시 도시계획사업 현황 (UQ120)"}, {"asOf": "2026-02-04", "name": "서울시 정비사업 추진현황"}], "memberCount": 366, "plannedName": "별뜰 채움 이든", "rentalUnits": 248, "supplyBySize": [], "rightsCutoffDate": "2018-12-01", "floorAreaRatioPct": null, "existingHouseholds": 366, "constructionCostWon": 804960000000, "proportionalRatePct": 108.4}', '0106000020E6100000010000000103000000010000003B000000DC0335528CBE5F403D5E7535A9C842406AF807678DBE5F40E9EF9283AEC842400BF2C9718EBE5F409581B0D1B3C842408E50E6728FBE5F4087D4491DB9C8424014930A6C90BE5F4054A83567BEC8424033790D5E91BE5F40D47DC6ADC3C8424011829C4A92BE5F40DDD54EEFC8C842400FCDF93293BE5F40DEF0F72ACEC8424052D9D21894BE5F40DBCEC160D3C84240A20693FC94BE5F4038B0D58FD8C84240F23353E095BE5F4065D55CB7DDC842400FC17EC496BE5F40D27E80D6E2C842404ECD57AA97BE5F40E8EC69ECE7C84240B658DE9198BE5F40CE9EC6FAECC84240D822E97B99BE5F405E15E9FFF1C84240E9CB0C689ABE5F409D50D1FBF6C84240EA5349569BBE5F40A0CF2CF0FBC842403F27E1679EBE5F40BCF4AF27FBC84240C4B60581A1BE5F403C1D7D58FAC84240436222A2A4BE5F4046C84184F9C84240BA2937CBA7BE5F40D9F5FDAAF8C8424061ADD8FBAABE5F408B6588CDF7C84240708D9B33AEBE5F4084968EEDF6C842401A6A1472B1BE5F402CC9390AF6C84240CE836CB6B4BE5F40D4FBE426F5C842402CBB61FFB7BE5F407E2E9043F4C842402D821FAFB8BE5F406BB4CEC3EFC842400ACA2F5DB9BE5F405C3A0D44EBC842406E943706BABE5F40BA0075C3E6C8424013E3DBA6BABE5F40AE86B343E2C842403677983CBBBE5F400A4D1BC3DDC842402112E9C4BBBE5F40D853AC41D9C842401775493DBCBE5F40A35A3DC0D4C8424028C1A0A3BCBE5F404AE2203DD0C84240899683F7BCBE5F40F46904BACBC8424017764437BDBE5F4077723A35C7C842402C7F2564BDBE5F4065BB99AFC2C84240FB51BB7DBDBE5F4030854B28BEC84240462D8A86BDBE5F406B8F26A0B9C842406730D47FBDBE5F407B1A5416B5C84240169A1D6CBDBE5F40D466FD89B0C8424071C82C4FBDBE5F4099F3CFFCABC84240619A1A2BBDBE5F40A4411E6DA7C84240E1157C3BBABE5F405987E1E0A7C84240CCD1064BB7BE5F40CFD33847A8C84240C6AE7858B4BE5F40142724A0A8C8424037EDFA62B1BE5F408BC1CCEAA8C842405E2D226AAEBE5F4037A33227A9C842406A0F836DABBE5F40AE8B2C56A9C842400074DB6BA8BE5F40ED7ABA77A9C8424056FBBF64A5BE5F408830B38CA9C84240A245C557A2BE5F40A02BC496A9C84240B0B256459FBE5F4067EB9A97A9C842401C23322C9CBE5F406F2F0E90A9C84240BAF6C20C99BE5F40D676CB81A9C84240832D09E795BE5F405E00576FA9C8424079C704BB92BE5F40BF0A355BA9C84240652421898FBE5F401F151347A9C84240DC0335528CBE5F403D5E7535A9C84240'),
	('8102bc402f47', '솔재2', '서울특별시', '가온구', '솔재동', 'redevelopment', 'redevelopment', NULL, 'association', 'active', DEFAULT, DEFAULT, '2024-11-06', 57689, DEFAULT, 1524, 856, 424, '{한들메건설}', '{}', 'own row', '0101000020E6100000AEA16A904BBE5F407D12E709C5C84240', '[{"date": "2022-03-14", "stage": "designated", "source": "예시 자료", "noticeRef": "가온구 고시 제2022-40호"}, {"date": "2024-11-06", "stage": "association", "source": "예시 자료", "noticeRef": "가온구 고시 제2024-139호"}]', '{"address": "솔재동 36-3", "sources": [{"asOf": "2026-12-26", "name": "예시 자료"}, {"asOf": "2026-12-26", "name": "서울시 도시계획사업 현황 (UQ120)"}, {"asOf": "2026-02-04", "name": "서울시 정비사업 추진현황"}], "memberCount": 424, "plannedName": "솔재 들메뜰 라온", "rentalUnits": 244, "supplyBySize": [], "rightsCutoffDate": "2021-09-12", "floorAreaRatioPct": null, "existingHouseholds": 424, "constructionCostWon": 731520000000, "proportionalRatePct": null}', '0106000020E6100000010000000103000000010000003A0000000DD90A2775BE5F4042C3F170D7C84240129E766372BE5F40AB7F2683D3C84240C664879C6FBE5F4073B474A4CFC842402C2D3DD26CBE5F40BFE089D6CBC84240D8B66E056ABE5F40E002C11CC8C84240CD011C3667BE5F406ADAF077C4C84240D36DB06464BE5F40EE26F0E8C0C842401D9BC09061BE5F406DE8BE6FBDC84240434923BB5EBE5F40E71E5D0CBAC842404478D8E35BBE5F40364B1DBDB6C84240E6874B0B59BE5F409B2E7B7FB3C842402C787C3156BE5F40F549C951B0C8424016496B5653BE5F405EDFD52FADC8424037BAEE7A50BE5F401DB01C17AAC842408ECB069F4DBE5F40C03E9502A7C84240E7DC1EC34ABE5F4065CD0DEEA3C84240738ECBE647BE5F40FB1EA7D3A0C8424093FF4E0B45BE5F4018B658AE9DC84240B270D22F42BE5F401C966C779AC8424063A12C553FBE5F40FB81032997C842408A7F9C9D3DBE5F405C80B6219BC84240A795FCF53BBE5F408E748B2E9FC842408543B85E3ABE5F404360274CA3C84240E9E83AD838BE5F40C6040678A7C842407866426137BE5F405523A3AFABC8424041DDB5F735BE5F40CF3C51F1AFC84240546E7C9934BE5F4077128C3AB4C842402A7BA64333BE5F404FA4538BB8C84240E24502F231BE5F409AB323E1BCC84240F82FA0A130BE5F405A40FC3BC1C84240C01BE34D2FBE5F40904ADD9BC5C84240EC0A70F32DBE5F4039D2C600CAC84240BA46ACF430BE5F40734FD1FDCCC84240CE4364F333BE5F4095153EE9CFC84240220298EF36BE5F40596391C5D2C842402CC270E839BE5F400A372696D5C84240B0E359DE3CBE5F40D10FAA5CD8C84240E506E8D03FBE5F40256B251EDBC8424001CCAFBF42BE5F405147F3DDDDC842400233B1AA45BE5F40A5A26E9FE0C8424028DC809148BE5F4096FA9F67E3C8424069C71E744BBE5F40704DE239E6C84240FE941F524EBE5F4083999019E9C84240B6A4EE2B51BE5F40AE9CDC0AECC84240F736B50054BE5F401BD6730FEFC84240C34B73D056BE5F408184DA29F2C84240DE19716D59BE5F408B8E619CEFC842403F8DF2FF5BBE5F40EF10021EEDC842404EC539895EBE5F40DF8A69B0EAC84240C100CB0B61BE5F40BE3CC152E8C84240F55EE88863BE5F4094260905E6C84240A51E160366BE5F40C3886AC6E3C842408C7ED87C68BE5F40C0A30E96E1C842402D1D1FF96ABE5F401E37CC74DFC84240EC192C796DBE5F40B0C3F560DDC842404413EFFF6FBE5F407A498B5ADBC842409928AA8E72BE5F405449DF5FD9C842400DD90A2775BE5F4042C3F170D7C84240');
INSERT INTO public.zone_alias VALUES
	('28fe57b7d543', '28fe57b7d543'),
	('8102bc402f47', '8102bc402f47'),
	('d89930f878ce', '28fe57b7d543'),
	('da15c2367556', '8102bc402f47');
INSERT INTO public.zone_analysis VALUES
	('28fe57b7d543', '2027-01-01', 288, 100, true, '{1199010200}', '{"old": 221, "pct": 88.04780876494024, "total": 251, "assumed": 0}', 39.6, '{"pct": 1.0416666666666667, "count": 3, "total": 288}', '{"pct": 54.9800796812749, "count": 138, "total": 251}'),
	('8102bc402f47', '2027-01-01', 297, 100, true, '{1199010100}', '{"old": 235, "pct": 91.796875, "total": 256, "assumed": 0}', 42.1, '{"pct": 2.356902356902357, "count": 7, "total": 297}', '{"pct": 57.8125, "count": 148, "total": 256}');
INSERT INTO public.zone_deal_day VALUES
	('2026-05-14', '28fe57b7d543', 'villa', 'sale', '2026-01-01');
INSERT INTO public.zone_edition VALUES
	('2c790f780a42a07d482f6a7726d978fb', 'uq120', '2026-12-26', '2026-12-26', '2027-01-06', 1, true),
	('55a0d7b6b60d81873c721aed7cf1e715', 'moa-towns', '2024-06-14', '2024-06-14', '2027-01-06', 1, true),
	('577dbd97b8efcae70fad90d963eaa0ff', 'seoul-plans', '2026-12-26', '2026-12-26', '2027-01-06', 1, true),
	('668b2619abef3fd72a9924d44cc13309', 'zone-facts', '2026-12-26', '2026-12-26', '2027-01-06', 1, true),
	('c54a5cc6415dcc4792a829cb26810d16', 'seoul-progress', '2026-02-04', '2026-02-04', '2027-01-06', 1, true);
INSERT INTO public.zone_estimate VALUES
	('28fe57b7d543', '1199010200100630005', 'villa', 311000000, 283000000, 348000000),
	('8102bc402f47', '1199010100100330003', 'detached', 1434000000, 1318000000, 1614000000);
INSERT INTO public.zone_market VALUES
	('28fe57b7d543', '2027-01-04', 9, '{"villa": 5, "detached": 3, "multiFamily": 1}', '{"basis": "landArea", "count": 21, "period": {"to": "2027-01-04", "from": "2026-01-05"}, "dealType": "sale", "propertyType": "detached", "wonPerPyeong": 61103106.557377055}', '{"won": 2970000000, "count": 21, "period": {"to": "2027-01-04", "from": "2026-01-05"}, "propertyType": "detached"}'),
	('8102bc402f47', '2027-01-04', 16, '{"villa": 9, "detached": 4, "commercial": 1, "multiFamily": 2}', '{"basis": "landShare", "count": 26, "period": {"to": "2027-01-04", "from": "2026-01-05"}, "dealType": "sale", "propertyType": "villa", "wonPerPyeong": 51950490.24479799}', '{"won": 527000000, "count": 26, "period": {"to": "2027-01-04", "from": "2026-01-05"}, "propertyType": "villa"}');
INSERT INTO public.zone_history VALUES
	('28fe57b7d543', '{"sale": 219, "total": 258, "jeonse": 25, "monthly": 14, "canceled": 4}', '[{"basis": "landArea", "points": [{"date": "2006-07-01", "count": 2, "wonPerPyeong": 16281612.527678933}, {"date": "2006-10-01", "count": 1, "wonPerPyeong": 16407805.9785674}, {"date": "2007-07-01", "count": 2, "wonPerPyeong": 21160446.247962553}], "dealType": "sale", "interval": "quarter", "propertyType": "detached"}]'),
	('8102bc402f47', '{"sale": 262, "total": 302, "jeonse": 21, "monthly": 19, "canceled": 9}', '[{"basis": "exclusiveArea", "points": [{"date": "2006-07-01", "count": 1, "wonPerPyeong": 6734037.037037037}, {"date": "2006-10-01", "count": 1, "wonPerPyeong": 8325505.861919235}, {"date": "2007-01-01", "count": 2, "wonPerPyeong": 8344134.163066415}], "dealType": "sale", "interval": "quarter", "propertyType": "villa"}]');
INSERT INTO public.zone_permits VALUES
	('28fe57b7d543', '{"count": 0, "latest": [], "period": {"to": "2027-01-01", "from": "2026-01-09"}}'),
	('8102bc402f47', '{"count": 0, "latest": [], "period": {"to": "2027-01-01", "from": "2026-01-09"}}');
INSERT INTO public.zone_row VALUES
	('2c790f780a42a07d482f6a7726d978fb.2', '2c790f780a42a07d482f6a7726d978fb', '{"outline": {"ref": "11990UQ120PS202407010001", "sido": "서울특별시", "names": ["별뜰1"], "areaM2": 58053.5, "method": "redevelopment", "noticeId": null, "noticedOn": null, "districtCode": "11990"}, "project": {"name": "별뜰1", "sido": "서울특별시", "stage": "implementationApproved", "areaM2": 58053.5, "method": "redevelopment"}}', '0106000020E6100000010000000103000000010000003B000000DC0335528CBE5F403D5E7535A9C842406AF807678DBE5F40E9EF9283AEC842400BF2C9718EBE5F409581B0D1B3C842408E50E6728FBE5F4087D4491DB9C8424014930A6C90BE5F4054A83567BEC8424033790D5E91BE5F40D47DC6ADC3C8424011829C4A92BE5F40DDD54EEFC8C842400FCDF93293BE5F40DEF0F72ACEC8424052D9D21894BE5F40DBCEC160D3C84240A20693FC94BE5F4038B0D58FD8C84240F23353E095BE5F4065D55CB7DDC842400FC17EC496BE5F40D27E80D6E2C842404ECD57AA97BE5F40E8EC69ECE7C84240B658DE9198BE5F40CE9EC6FAECC84240D822E97B99BE5F405E15E9FFF1C84240E9CB0C689ABE5F409D50D1FBF6C84240EA5349569BBE5F40A0CF2CF0FBC842403F27E1679EBE5F40BCF4AF27FBC84240C4B60581A1BE5F403C1D7D58FAC84240436222A2A4BE5F4046C84184F9C84240BA2937CBA7BE5F40D9F5FDAAF8C8424061ADD8FBAABE5F408B6588CDF7C84240708D9B33AEBE5F4084968EEDF6C842401A6A1472B1BE5F402CC9390AF6C84240CE836CB6B4BE5F40D4FBE426F5C842402CBB61FFB7BE5F407E2E9043F4C842402D821FAFB8BE5F406BB4CEC3EFC842400ACA2F5DB9BE5F405C3A0D44EBC842406E943706BABE5F40BA0075C3E6C8424013E3DBA6BABE5F40AE86B343E2C842403677983CBBBE5F400A4D1BC3DDC842402112E9C4BBBE5F40D853AC41D9C842401775493DBCBE5F40A35A3DC0D4C8424028C1A0A3BCBE5F404AE2203DD0C84240899683F7BCBE5F40F46904BACBC8424017764437BDBE5F4077723A35C7C842402C7F2564BDBE5F4065BB99AFC2C84240FB51BB7DBDBE5F4030854B28BEC84240462D8A86BDBE5F406B8F26A0B9C842406730D47FBDBE5F407B1A5416B5C84240169A1D6CBDBE5F40D466FD89B0C8424071C82C4FBDBE5F4099F3CFFCABC84240619A1A2BBDBE5F40A4411E6DA7C84240E1157C3BBABE5F405987E1E0A7C84240CCD1064BB7BE5F40CFD33847A8C84240C6AE7858B4BE5F40142724A0A8C8424037EDFA62B1BE5F408BC1CCEAA8C842405E2D226AAEBE5F4037A33227A9C842406A0F836DABBE5F40AE8B2C56A9C842400074DB6BA8BE5F40ED7ABA77A9C8424056FBBF64A5BE5F408830B38CA9C84240A245C557A2BE5F40A02BC496A9C84240B0B256459FBE5F4067EB9A97A9C842401C23322C9CBE5F406F2F0E90A9C84240BAF6C20C99BE5F40D676CB81A9C84240832D09E795BE5F405E00576FA9C8424079C704BB92BE5F40BF0A355BA9C84240652421898FBE5F401F151347A9C84240DC0335528CBE5F403D5E7535A9C84240', '28fe57b7d543'),
	('2c790f780a42a07d482f6a7726d978fb.13', '2c790f780a42a07d482f6a7726d978fb', '{"outline": {"ref": "11990UQ120PS202407010002", "sido": "서울특별시", "names": ["솔재2"], "areaM2": 57688.8, "method": "redevelopment", "noticeId": null, "noticedOn": null, "districtCode": "11990"}, "project": {"name": "솔재2", "sido": "서울특별시", "stage": "association", "areaM2": 57688.8, "method": "redevelopment"}}', '0106000020E6100000010000000103000000010000003A0000000DD90A2775BE5F4042C3F170D7C84240129E766372BE5F40AB7F2683D3C84240C664879C6FBE5F4073B474A4CFC842402C2D3DD26CBE5F40BFE089D6CBC84240D8B66E056ABE5F40E002C11CC8C84240CD011C3667BE5F406ADAF077C4C84240D36DB06464BE5F40EE26F0E8C0C842401D9BC09061BE5F406DE8BE6FBDC84240434923BB5EBE5F40E71E5D0CBAC842404478D8E35BBE5F40364B1DBDB6C84240E6874B0B59BE5F409B2E7B7FB3C842402C787C3156BE5F40F549C951B0C8424016496B5653BE5F405EDFD52FADC8424037BAEE7A50BE5F401DB01C17AAC842408ECB069F4DBE5F40C03E9502A7C84240E7DC1EC34ABE5F4065CD0DEEA3C84240738ECBE647BE5F40FB1EA7D3A0C8424093FF4E0B45BE5F4018B658AE9DC84240B270D22F42BE5F401C966C779AC8424063A12C553FBE5F40FB81032997C842408A7F9C9D3DBE5F405C80B6219BC84240A795FCF53BBE5F408E748B2E9FC842408543B85E3ABE5F404360274CA3C84240E9E83AD838BE5F40C6040678A7C842407866426137BE5F405523A3AFABC8424041DDB5F735BE5F40CF3C51F1AFC84240546E7C9934BE5F4077128C3AB4C842402A7BA64333BE5F404FA4538BB8C84240E24502F231BE5F409AB323E1BCC84240F82FA0A130BE5F405A40FC3BC1C84240C01BE34D2FBE5F40904ADD9BC5C84240EC0A70F32DBE5F4039D2C600CAC84240BA46ACF430BE5F40734FD1FDCCC84240CE4364F333BE5F4095153EE9CFC84240220298EF36BE5F40596391C5D2C842402CC270E839BE5F400A372696D5C84240B0E359DE3CBE5F40D10FAA5CD8C84240E506E8D03FBE5F40256B251EDBC8424001CCAFBF42BE5F405147F3DDDDC842400233B1AA45BE5F40A5A26E9FE0C8424028DC809148BE5F4096FA9F67E3C8424069C71E744BBE5F40704DE239E6C84240FE941F524EBE5F4083999019E9C84240B6A4EE2B51BE5F40AE9CDC0AECC84240F736B50054BE5F401BD6730FEFC84240C34B73D056BE5F408184DA29F2C84240DE19716D59BE5F408B8E619CEFC842403F8DF2FF5BBE5F40EF10021EEDC842404EC539895EBE5F40DF8A69B0EAC84240C100CB0B61BE5F40BE3CC152E8C84240F55EE88863BE5F4094260905E6C84240A51E160366BE5F40C3886AC6E3C842408C7ED87C68BE5F40C0A30E96E1C842402D1D1FF96ABE5F401E37CC74DFC84240EC192C796DBE5F40B0C3F560DDC842404413EFFF6FBE5F407A498B5ADBC842409928AA8E72BE5F405449DF5FD9C842400DD90A2775BE5F4042C3F170D7C84240', '8102bc402f47'),
	('668b2619abef3fd72a9924d44cc13309.2', '668b2619abef3fd72a9924d44cc13309', '{"project": {"name": "별뜰1", "dates": {"designated": "2019-06-01", "association": "2022-04-04", "implementationApproved": "2025-01-06"}, "address": "별뜰동 57-1", "notices": {"designated": {"ref": "가온구 고시 제2019-76호", "date": "2019-06-01"}, "association": {"ref": "가온구 고시 제2022-51호", "date": "2022-04-04"}, "implementationApproved": {"ref": "가온구 고시 제2025-14호", "date": "2025-01-06"}}, "citation": {"date": "2026-12-26", "name": "예시 자료"}, "district": "가온구", "contractor": "늘채움건설", "memberCount": 366, "plannedName": "별뜰 채움 이든", "rentalUnits": 248, "memberSaleUnits": 366, "outlineOverride": null, "totalHouseholds": 1548, "generalSaleUnits": 934, "rightsCutoffDate": "2018-12-01", "constructionCostWon": 804960000000, "proportionalRatePct": 108.4}}', NULL, '28fe57b7d543'),
	('668b2619abef3fd72a9924d44cc13309.6', '668b2619abef3fd72a9924d44cc13309', '{"project": {"name": "솔재2", "dates": {"designated": "2022-03-14", "association": "2024-11-06"}, "address": "솔재동 36-3", "notices": {"designated": {"ref": "가온구 고시 제2022-40호", "date": "2022-03-14"}, "association": {"ref": "가온구 고시 제2024-139호", "date": "2024-11-06"}}, "citation": {"date": "2026-12-26", "name": "예시 자료"}, "district": "가온구", "contractor": "한들메건설", "memberCount": 424, "plannedName": "솔재 들메뜰 라온", "rentalUnits": 244, "memberSaleUnits": 424, "outlineOverride": null, "totalHouseholds": 1524, "generalSaleUnits": 856, "rightsCutoffDate": "2021-09-12", "constructionCostWon": 731520000000, "proportionalRatePct": null}}', NULL, '8102bc402f47'),
	('c54a5cc6415dcc4792a829cb26810d16.6', 'c54a5cc6415dcc4792a829cb26810d16', '{"project": {"name": "별뜰1", "sido": "서울특별시", "dates": {"designated": "2019-06-01", "association": "2022-04-04", "construction": null, "dispositionApproved": null, "implementationApproved": "2025-01-06"}, "stage": "implementationApproved", "method": "redevelopment", "address": "별뜰동 57-1", "district": "가온구", "rentalUnits": 248, "totalHouseholds": 1548, "existingHouseholds": 366}}', NULL, '28fe57b7d543'),
	('c54a5cc6415dcc4792a829cb26810d16.5', 'c54a5cc6415dcc4792a829cb26810d16', '{"project": {"name": "솔재2", "sido": "서울특별시", "dates": {"designated": "2022-03-14", "association": "2024-11-06", "construction": null, "dispositionApproved": null, "implementationApproved": null}, "stage": "association", "method": "redevelopment", "address": "솔재동 36-3", "district": "가온구", "rentalUnits": 244, "totalHouseholds": 1524, "existingHouseholds": 424}}', NULL, '8102bc402f47');
INSERT INTO public.zone_sale_appraisal VALUES
	('28fe57b7d543', 'aac36534a33097d9-1', 303000000);
INSERT INTO public.zone_stage_time VALUES
	('redevelopment', 'designated', 968, 5);
